import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms';
import { AiButton } from '../../../../components/organisms';
import { useAiGate } from '../../../../hooks/ai/useAiGate';
import { useAiSessionsQuery } from '../../../../hooks/ai/useAiSessions';
import { useAppNavigation } from '../../../../navigation/types';

/** Stored explanations reopen free and offline, so the button passes the quota gate only while there are none. */
export function ExplainButton({ grammarId }: { grammarId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runThroughGate = useAiGate();
  const storedCount = useAiSessionsQuery('grammarExplain', grammarId).data?.length ?? 0;
  const openExplanations = (): void => navigation.push('GrammarExplanation', { grammarId });
  const buttonProps = { isFlexible: true, variant: 'muted', label: t('grammar.aiExplain') } as const;
  return storedCount > 0 ? (
    <Button
      {...buttonProps}
      icon="sparkles"
      caption={t('grammar.storedExplanations', { count: storedCount })}
      onPress={openExplanations}
    />
  ) : (
    <AiButton {...buttonProps} onPress={() => runThroughGate(openExplanations)} />
  );
}
