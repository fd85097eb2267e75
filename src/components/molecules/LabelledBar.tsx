import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { AppText, Column, ProgressBar, Row } from '../atoms';

interface LabelledBarProps {
  label: string;
  valueText: string;
  value: number;
  maxValue: number;
  tone: Tone;
}

export function LabelledBar({ label, valueText, ...barProps }: LabelledBarProps): ReactElement {
  return (
    <Column accessible gap="xs">
      <Row>
        <Column isFlexible>
          <AppText color="neutral">{label}</AppText>
        </Column>
        <AppText weight="bold">{valueText}</AppText>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  );
}
