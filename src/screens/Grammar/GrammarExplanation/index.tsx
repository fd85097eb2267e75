import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TEXT_LIMITS } from '../../../api/textLimits';
import { Column, TextField } from '../../../components/atoms';
import { EmptyState, MarkupText, OfflineBanner, QueryView, TitledCard } from '../../../components/molecules';
import { AiButton, ExampleRow } from '../../../components/organisms';
import { GatedScreen, Screen } from '../../../components/templates';
import { useRuntime } from '../../../context/RuntimeContext';
import type { GrammarItem } from '../../../domain/lessons';
import { useAiRequest } from '../../../hooks/ai/useAiRequest';
import { useAiSessionsQuery } from '../../../hooks/ai/useAiSessions';
import { useLeaveConfirmation } from '../../../hooks/app/useLeaveConfirmation';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import { formatLengthError } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/types';
import { storeAiResult } from '../../../services/study/aiResults';

function GrammarExplanation({ lesson }: { lesson: GrammarItem }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const lengthError = formatLengthError(t, question, TEXT_LIMITS.question);
  const request = useAiRequest('/ai/explain', lesson.id, async (reply, input) => {
    await storeAiResult(runtime, 'grammarExplain', lesson.id, { question: input.question, reply });
    setDraft('');
  });
  useLeaveConfirmation(question !== '' && !request.isPending);

  function sendQuestion(): void {
    Keyboard.dismiss();
    request.sendRequest({ grammar_id: lesson.id, question });
  }

  const footer = (
    <>
      <OfflineBanner feature="ai" />
      <TextField
        label={t('grammar.question')}
        value={draft}
        onChangeText={setDraft}
        errorText={lengthError}
        editable={!request.isPending}
      />
      <AiButton
        label={t(question ? 'grammar.ask' : 'grammar.explainLesson')}
        isLoading={request.isPending}
        isDisabled={lengthError !== undefined}
        onPress={sendQuestion}
      />
    </>
  );

  return (
    <Screen title={t('grammar.aiExplain')} footer={footer}>
      <QueryView query={useAiSessionsQuery('grammarExplain', lesson.id)} skeleton="detail">
        {sessions =>
          sessions.length === 0 ? (
            <EmptyState icon="sparkles" title={lesson.titleZh} message={t('grammar.explainHint')} />
          ) : (
            sessions.map(({ id, result }) => (
              <TitledCard key={id} isAi title={result.question || lesson.titleZh}>
                <MarkupText markup={result.reply.is_on_topic ? result.reply.explanation : t('ai.offTopic')} />
                <Column>
                  {result.reply.examples.map(({ spanish, translation }, index) => (
                    <ExampleRow key={index} sentence={{ es: spanish, zh: translation }} />
                  ))}
                </Column>
              </TitledCard>
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}

export function GrammarExplanationScreen({ route }: ScreenProps<'GrammarExplanation'>): ReactElement {
  return (
    <GatedScreen query={useDocumentQuery('grammar_item', route.params.grammarId)}>
      {lesson => <GrammarExplanation lesson={lesson} />}
    </GatedScreen>
  );
}
