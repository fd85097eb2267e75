import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../../components/atoms';
import { OfflineBanner } from '../../../../components/molecules';
import { Screen } from '../../../../components/templates';
import { createAttemptEvents } from '../../../../domain/exams/attemptEvents';
import { useAppendEvents } from '../../../../hooks/data/useAppendEvents';
import type { AttemptProps } from '../../useAttempts';
import { OralTaskCards } from './OralTaskCards';

export function SpeakingTest({ exam, attempt }: AttemptProps): ReactElement {
  const { t } = useTranslation();
  const appendEvents = useAppendEvents();
  const isComplete = Object.keys(attempt.ratings.speaking).length === exam.oralCardIds.length;
  const submitTest = (): void =>
    appendEvents.mutate(createAttemptEvents(attempt, { type: 'testSubmitted', test: 'speaking' }));
  return (
    <Screen
      title={t('exams.tests.speaking')}
      backIcon="close"
      footer={
        <Button
          variant={isComplete ? 'primary' : 'muted'}
          label={t(isComplete ? 'exams.seeResult' : 'exams.speakLater')}
          onPress={submitTest}
        />
      }
    >
      <OfflineBanner feature="ai" />
      <AppText color="neutral">{t('exams.introductions.speaking')}</AppText>
      <OralTaskCards exam={exam} attempt={attempt} />
    </Screen>
  );
}
