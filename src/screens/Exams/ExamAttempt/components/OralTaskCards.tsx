import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button, Card, Column } from '../../../../components/atoms';
import { SectionHeader } from '../../../../components/molecules';
import { AiButton } from '../../../../components/organisms';
import { useAiGate } from '../../../../hooks/ai/useAiGate';
import { useAiSessionsQuery } from '../../../../hooks/ai/useAiSessions';
import { formatOralTaskTitle } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../navigation/types';
import type { AttemptProps } from '../../useAttempts';
import { RatingBadge } from './RatingBadge';

/** Each oral task, to take with the AI examiner or alone. All tasks with the examiner cost one use together. */
export function OralTaskCards({ exam, attempt: { id: attemptId, ratings } }: AttemptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runThroughGate = useAiGate();
  const sessions = useAiSessionsQuery('conversation', attemptId).data ?? [];
  const costsUse = sessions.length === 0;

  return (
    <>
      {exam.oralCardIds.map((cardId, index) => {
        const rating = ratings.speaking[index + 1];
        const session = sessions.find(({ result }) => result.card.id === cardId);
        const openConversation = (): void =>
          navigation.navigate('Conversation', {
            conversationId: session?.id ?? uuid.v4(),
            cardId,
            mode: 'exam',
            attemptId,
          });
        return (
          <Card key={cardId}>
            <SectionHeader
              title={formatOralTaskTitle(t, { level: exam.level, taskNumber: index + 1 })}
              action={rating && <RatingBadge rating={rating} />}
            />
            <Column gap="sm">
              <Button
                variant="muted"
                label={t('rating.rateMyself')}
                onPress={() => navigation.navigate('OralSelfRating', { attemptId, cardId })}
              />
              {session ? (
                <Button
                  variant="muted"
                  icon="sparkles"
                  label={t(session.result.report ? 'speaking.report' : 'common.continue')}
                  onPress={openConversation}
                />
              ) : (
                <AiButton
                  variant="muted"
                  costsUse={costsUse}
                  label={t('speaking.aiExaminer')}
                  onPress={() => runThroughGate(openConversation, costsUse)}
                />
              )}
            </Column>
          </Card>
        );
      })}
    </>
  );
}
