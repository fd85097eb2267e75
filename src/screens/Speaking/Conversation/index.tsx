import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms';
import { SectionHeader } from '../../../components/molecules';
import { AssessmentView, ModelAnswerCard } from '../../../components/organisms';
import { QueryScreen, Screen } from '../../../components/templates';
import { getOralTaskFormat } from '../../../domain/speaking/oralTasks';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { Chat } from './components/Chat';
import { Preparation } from './components/Preparation';
import { Transcript } from './components/Transcript';
import { useConversation, useInitialConversationQuery, type InitialConversation } from './hooks/useConversation';

function ConversationPhases({ initialConversation }: { initialConversation: InitialConversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const conversation = useConversation(initialConversation);
  const { card, mode, exchanges, report } = conversation;
  const [isPreparing, setIsPreparing] = useState(
    mode === 'exam' && exchanges.length === 0 && getOralTaskFormat(card).preparationMinutes > 0,
  );

  if (isPreparing) return <Preparation conversation={conversation} onFinish={() => setIsPreparing(false)} />;
  if (!report) return <Chat conversation={conversation} />;
  return (
    <Screen
      title={t('speaking.report')}
      backIcon="close"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <AssessmentView assessment={report} level={card.level} test="speaking" />
      <SectionHeader title={t('speaking.transcript')} />
      <Transcript exchanges={exchanges} showsHelp />
      <ModelAnswerCard text={card.modelAnswer} />
    </Screen>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  return (
    <QueryScreen query={useInitialConversationQuery(route.params)}>
      {initialConversation => <ConversationPhases initialConversation={initialConversation} />}
    </QueryScreen>
  );
}
