import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { AppText, Button, Column, Icon, Row, Touchable } from '../../../../components/atoms';
import { HeroCard, Notice, OfflineBanner, Sheet, TitledCard } from '../../../../components/molecules';
import { AiButton, OralCardView, SceneImage, TimerBadge } from '../../../../components/organisms';
import { Screen } from '../../../../components/templates';
import { useShowToast } from '../../../../context/ToastContext';
import { getOralTaskFormat } from '../../../../domain/speaking/oralTasks';
import { formatError, formatOralTaskTitle } from '../../../../i18n/formatters';
import { BRAND, PAGE_MARGIN, SPACING } from '../../../../theme';
import type { Conversation } from '../hooks/useConversation';
import { Composer } from './Composer';
import { Transcript } from './Transcript';

/** Stays above the chat, and opens the whole card with the learner's notes. */
function TaskBanner({ conversation: { card, mode, notes, exchanges } }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isCardOpen, setIsCardOpen] = useState(false);
  return (
    <Column style={styles.banner}>
      <Touchable onPress={() => setIsCardOpen(true)}>
        <HeroCard>
          <Row>
            <Column isFlexible>
              <AppText variant="caption" color="neutral">{`${card.level} · ${formatOralTaskTitle(t, card)}`}</AppText>
              <AppText weight="bold" language="zh">
                {card.titleZh}
              </AppText>
            </Column>
            {mode === 'exam' && exchanges.length > 0 && (
              <TimerBadge
                initialSeconds={getOralTaskFormat(card).maxMinutes * 60}
                onExpire={() => showToast({ kind: 'info', text: t('speaking.timeUp') })}
              />
            )}
            <Icon name="expand" label={t('speaking.showCard')} />
          </Row>
        </HeroCard>
      </Touchable>
      {isCardOpen && (
        <Sheet title={card.titleEs} onClose={() => setIsCardOpen(false)}>
          {notes !== '' && (
            <TitledCard title={t('speaking.notes')}>
              <AppText>{notes}</AppText>
            </TitledCard>
          )}
          <OralCardView card={card} />
        </Sheet>
      )}
    </Column>
  );
}

export function Chat({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { card, mode, exchanges, isAwaitingTurn, isAwaitingReport, turnError, sendTurn, requestReport } = conversation;
  const { startsWithMonologue } = getOralTaskFormat(card);
  const isFinished = exchanges.at(-1)?.reply.is_finished;

  const openConversation = useEffectEvent(() => {
    if (exchanges.length === 0) sendTurn(null);
  });
  useEffect(() => openConversation(), []);

  function renderMainAction(): ReactElement {
    if (exchanges.length === 0)
      return (
        <AiButton
          costsUse={conversation.openingCostsUse}
          label={t('speaking.begin')}
          isLoading={isAwaitingTurn}
          onPress={() => sendTurn(null)}
        />
      );
    if (isFinished)
      return (
        <AiButton
          costsUse={false}
          label={t('speaking.getReport')}
          isLoading={isAwaitingReport}
          onPress={requestReport}
        />
      );
    return <Composer conversation={conversation} />;
  }

  return (
    <Screen
      title={t(`speaking.modes.${mode}`)}
      backIcon="close"
      headerAction={
        exchanges.length > 1 &&
        !isFinished && (
          <Button
            variant="muted"
            isCompact
            label={t('speaking.finish')}
            isDisabled={isAwaitingTurn}
            isLoading={isAwaitingReport}
            onPress={requestReport}
          />
        )
      }
      scrolls={false}
      footer={
        <>
          <OfflineBanner feature="ai" />
          {renderMainAction()}
        </>
      }
    >
      <TaskBanner conversation={conversation} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.turns}
        onContentSizeChange={() => {
          // The picture stays in view until the learner has described it.
          if (!card.scene || exchanges.length > 1 || turnError) scrollViewRef.current?.scrollToEnd();
        }}
      >
        {card.scene && <SceneImage scene={card.scene} />}
        <Transcript exchanges={exchanges} showsHelp={mode === 'practice'} />
        {startsWithMonologue && exchanges.length === 1 && !isAwaitingTurn && (
          <Notice tone="blue" icon="microphone" message={t('speaking.monologueHint')} />
        )}
        {turnError && <Notice tone="red" icon="alert" message={formatError(t, turnError)} />}
        {isAwaitingTurn && (
          <Row>
            <ActivityIndicator aria-hidden color={BRAND.lime} />
            <AppText color="neutral">{t('speaking.examinerThinking')}</AppText>
          </Row>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: PAGE_MARGIN },
  turns: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});
