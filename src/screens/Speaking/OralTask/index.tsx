import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Badge, Button, Row } from '../../../components/atoms';
import { LevelBadge, Notice, OfflineBanner, PageHeading } from '../../../components/molecules';
import { AiButton, ModelAnswerCard, OralCardView, ReportButton, VoiceRecorder } from '../../../components/organisms';
import { QueryScreen, Screen } from '../../../components/templates';
import type { ConversationMode } from '../../../database/user/aiSessions';
import { getOralTaskFormat, type OralCard } from '../../../domain/speaking/oralTasks';
import { createLessonCompletedEvent } from '../../../domain/study/events';
import { useAiGate } from '../../../hooks/ai/useAiGate';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';
import { useCompletedLessonIds, useDocumentQuery } from '../../../hooks/data/useDocuments';
import { formatOralTaskTitle } from '../../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { ConversationHistory } from '../ConversationHistory';

/** Practice without the AI, which also completes the card. */
function SoloPractice({ card }: { card: OralCard }): ReactElement {
  const { t } = useTranslation();
  const appendEvents = useAppendEvents();
  const isCompleted = useCompletedLessonIds(card.level).has(card.id);
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen)
    return <Button variant="muted" icon="tip" label={t('speaking.practiseAlone')} onPress={() => setIsOpen(true)} />;
  return (
    <>
      <ModelAnswerCard text={card.modelAnswer} />
      <Row wraps justify="center">
        <VoiceRecorder />
        <Button
          variant="muted"
          isCompact
          icon="check"
          label={t(isCompleted ? 'common.completed' : 'speaking.markPractised')}
          isDisabled={isCompleted}
          onPress={() => appendEvents.mutate([createLessonCompletedEvent('speaking', card)])}
        />
      </Row>
    </>
  );
}

function OralTask({ card }: { card: OralCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runThroughGate = useAiGate();
  const { minMinutes, maxMinutes } = getOralTaskFormat(card);
  const startConversation = (mode: ConversationMode): void =>
    runThroughGate(() => navigation.navigate('Conversation', { conversationId: uuid.v4(), cardId: card.id, mode }));

  const footer = (
    <>
      <OfflineBanner feature="ai" />
      <Row align="stretch">
        <AiButton
          isFlexible
          variant="muted"
          label={t('speaking.modes.exam')}
          onPress={() => startConversation('exam')}
        />
        <AiButton isFlexible label={t('speaking.modes.practice')} onPress={() => startConversation('practice')} />
      </Row>
    </>
  );

  return (
    <Screen title={formatOralTaskTitle(t, card)} headerAction={<ReportButton contentId={card.id} />} footer={footer}>
      <Row gap="xs">
        <LevelBadge level={card.level} />
        <Badge icon="timer" label={t('speaking.duration', { minMinutes, maxMinutes })} />
      </Row>
      <PageHeading title={card.titleEs} titleLanguage="es" subtitle={card.titleZh} subtitleLanguage="zh" />
      <OralCardView card={card} />
      <Notice message={t('speaking.modesHint')} />
      <SoloPractice card={card} />
      <ConversationHistory cardId={card.id} />
    </Screen>
  );
}

export function OralTaskScreen({ route }: ScreenProps<'OralTask'>): ReactElement {
  return (
    <QueryScreen query={useDocumentQuery('oral_card', route.params.cardId)}>
      {card => <OralTask card={card} />}
    </QueryScreen>
  );
}
