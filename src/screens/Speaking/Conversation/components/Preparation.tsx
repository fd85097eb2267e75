import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner, PageHeading, SpanishInput } from '../../../../components/molecules';
import { AiButton, OralCardView, TimerBadge } from '../../../../components/organisms';
import { Screen } from '../../../../components/templates';
import { getOralTaskFormat } from '../../../../domain/speaking/oralTasks';
import type { Conversation } from '../hooks/useConversation';

export function Preparation({
  conversation: { card, notes, setNotes, openingCostsUse },
  onFinish,
}: {
  conversation: Conversation;
  onFinish: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <SpanishInput multiline label={t('speaking.notes')} value={notes} onChangeText={setNotes} style={styles.notes} />
      <AiButton costsUse={openingCostsUse} label={t('speaking.begin')} onPress={onFinish} />
    </>
  );
  return (
    <Screen
      title={t('speaking.preparation')}
      backIcon="close"
      headerAction={<TimerBadge initialSeconds={getOralTaskFormat(card).preparationMinutes * 60} onExpire={onFinish} />}
      footer={footer}
    >
      <OfflineBanner feature="ai" />
      <PageHeading title={card.titleEs} titleLanguage="es" subtitle={t('speaking.preparationHint')} />
      <OralCardView card={card} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { height: 84 } });
