import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row } from '../../../components/atoms';
import { ListCard, ListRow, PageHeading, SectionHeader } from '../../../components/molecules';
import { ModelAnswerCard, OralCardView, PlayButton, TimerBadge, VoiceRecorder } from '../../../components/organisms';
import { GatedScreen, QueryScreen, Screen } from '../../../components/templates';
import type { ExamAttempt } from '../../../domain/exams/attempt';
import { getOralTaskFormat, type OralCard } from '../../../domain/speaking/oralTasks';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import type { ScreenProps } from '../../../navigation/types';
import { SelfRatingForm } from '../SelfRatingForm';
import { useAttemptQuery } from '../useAttempts';

type Phase = 'preparing' | 'speaking' | 'rating';

function OralSelfRating({ attempt, card }: { attempt: ExamAttempt; card: OralCard }): ReactElement {
  const { t } = useTranslation();
  const { preparationMinutes, maxMinutes } = getOralTaskFormat(card);
  const [phase, setPhase] = useState<Phase>(preparationMinutes > 0 ? 'preparing' : 'speaking');
  const advancePhase = (): void => setPhase(phase === 'preparing' ? 'speaking' : 'rating');

  // The recorder stays mounted from speaking to rating, so that the learner can listen while rating.
  const footer = (
    <>
      {phase !== 'preparing' && (
        <Row wraps justify="center">
          <VoiceRecorder />
        </Row>
      )}
      {phase !== 'rating' && (
        <Button label={t(phase === 'preparing' ? 'speaking.begin' : 'rating.doneSpeaking')} onPress={advancePhase} />
      )}
    </>
  );

  return (
    <Screen
      title={`Tarea ${card.taskNumber}`}
      scrollKey={phase}
      headerAction={
        phase !== 'rating' && (
          <TimerBadge
            key={phase}
            initialSeconds={(phase === 'preparing' ? preparationMinutes : maxMinutes) * 60}
            onExpire={advancePhase}
          />
        )
      }
      footer={footer}
    >
      <PageHeading title={card.titleEs} titleLanguage="es" subtitle={t(`rating.phases.${phase}`)} />
      {phase === 'rating' ? (
        <>
          <ModelAnswerCard text={card.modelAnswer} />
          <SelfRatingForm attempt={attempt} test="speaking" taskNumber={card.taskNumber} points={card.prompts} />
        </>
      ) : (
        <OralCardView card={card} />
      )}
      {phase === 'speaking' && (
        <>
          <SectionHeader title={t('rating.examinerQuestions')} />
          <ListCard>
            {card.examinerQuestions.map(text => (
              <ListRow
                key={text}
                title={<AppText language="es">{text}</AppText>}
                action={<PlayButton variant="muted" text={text} />}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

export function OralSelfRatingScreen({ route }: ScreenProps<'OralSelfRating'>): ReactElement {
  const cardQuery = useDocumentQuery('oral_card', route.params.cardId);
  return (
    <GatedScreen query={useAttemptQuery(route.params.attemptId)}>
      {({ attempt }) => (
        <QueryScreen query={cardQuery}>{card => <OralSelfRating attempt={attempt} card={card} />}</QueryScreen>
      )}
    </GatedScreen>
  );
}
