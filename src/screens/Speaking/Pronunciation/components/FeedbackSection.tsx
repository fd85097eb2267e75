import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms';
import { MarkupText, OfflineBanner, TitledCard } from '../../../../components/molecules';
import { AiButton } from '../../../../components/organisms';
import { useRuntime } from '../../../../context/RuntimeContext';
import { useAiRequest } from '../../../../hooks/ai/useAiRequest';
import { useAiSessionsQuery } from '../../../../hooks/ai/useAiSessions';
import { useSetting } from '../../../../hooks/app/useSetting';
import { storeAiResult } from '../../../../services/study/aiResults';

interface FeedbackSectionProps {
  target: string;
  /** Empty until there is an attempt to send. */
  transcript: string;
  isTyped: boolean;
}

export function FeedbackSection({ target, transcript, isTyped }: FeedbackSectionProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [level] = useSetting('targetLevel');
  const latestResult = useAiSessionsQuery('pronunciationFeedback', target).data?.[0]?.result;
  const request = useAiRequest('/ai/feedback', target, (reply, input) =>
    storeAiResult(runtime, 'pronunciationFeedback', target, { transcript: input.transcript, reply }),
  );
  return (
    <>
      {transcript !== '' && transcript !== latestResult?.transcript && (
        <>
          <OfflineBanner feature="ai" />
          <AiButton
            variant="muted"
            label={t('pronunciation.getFeedback')}
            isLoading={request.isPending}
            onPress={() => request.sendRequest({ level, target, transcript, is_typed: isTyped })}
          />
        </>
      )}
      {latestResult && (
        <TitledCard isAi title={t('ai.feedback')}>
          <AppText variant="caption" color="neutral" language="es">{`«${latestResult.transcript}»`}</AppText>
          <MarkupText markup={latestResult.reply.comment} />
        </TitledCard>
      )}
    </>
  );
}
