import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile } from '../../components/atoms';
import { ListCard, ListRow, SectionHeader } from '../../components/molecules';
import { useAiSessionsQuery } from '../../hooks/ai/useAiSessions';
import { useFormatDate } from '../../i18n/useFormatDate';
import { useAppNavigation } from '../../navigation/types';
import { LEVEL_TONES } from '../../theme/activities';

/** The stored conversations of one card, or of all cards. Renders nothing if there are none. */
export function ConversationHistory({ cardId }: { cardId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatDate = useFormatDate();
  const sessions = useAiSessionsQuery('conversation', cardId).data ?? [];
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('speaking.history')} />
      <ListCard>
        {sessions.map(({ id, subjectId, createdAt, result: { card, mode, report } }) => (
          <ListRow
            key={id}
            leading={<IconTile text={card.level} tone={LEVEL_TONES[card.level]} />}
            title={card.titleZh}
            subtitle={`${t(`speaking.modes.${mode}`)} · ${formatDate(createdAt, 'date')}`}
            detail={!report && <Badge tone="orange" label={t('common.inProgress')} />}
            onPress={() =>
              navigation.navigate('Conversation', {
                conversationId: id,
                cardId: card.id,
                mode,
                attemptId: subjectId === card.id ? undefined : subjectId,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
