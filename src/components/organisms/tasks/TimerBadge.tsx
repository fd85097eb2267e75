import type { ReactElement } from 'react';
import { Badge } from '../../atoms';
import { useCountdown } from '../../../hooks/app/useCountdown';
import { formatClockTime } from '../../../i18n/formatters';

const WARNING_SECONDS = 30;

interface TimerBadgeProps {
  initialSeconds: number;
  onTick?: (remainingSeconds: number) => void;
  onExpire?: () => void;
}

export function TimerBadge({ initialSeconds, onTick, onExpire }: TimerBadgeProps): ReactElement {
  const remainingSeconds = useCountdown(initialSeconds, seconds => (seconds > 0 ? onTick?.(seconds) : onExpire?.()));
  return (
    <Badge
      isLarge
      icon="timer"
      tone={remainingSeconds <= WARNING_SECONDS ? 'red' : 'neutral'}
      label={formatClockTime(remainingSeconds)}
    />
  );
}
