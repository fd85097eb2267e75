import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../../api/apiError';
import { Button, TextField } from '../../../../components/atoms';
import { PageHeading } from '../../../../components/molecules';
import { parseEmail } from '../../../../domain/signInInput';
import { formatError } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../navigation/types';
import { useSendCode, type SentCode } from '../hooks/useSignIn';

export function EmailStep({ onSent }: { onSent: (sentCode: SentCode) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sendCode = useSendCode(onSent);
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function submitEmail(): void {
    const email = parseEmail(text);
    setIsMalformed(email === null);
    if (email !== null && !sendCode.isPending) sendCode.mutate(email);
  }

  function formatInputError(): string | undefined {
    if (isMalformed || hasErrorCode(sendCode.error, 'invalid_request')) return t('signIn.invalidEmail');
    return sendCode.error ? formatError(t, sendCode.error) : undefined;
  }

  return (
    <>
      <PageHeading title={t('signIn.title')} subtitle={t('signIn.hint')} />
      <TextField
        label={t('signIn.email')}
        value={text}
        onChangeText={setText}
        errorText={formatInputError()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button label={t('signIn.sendCode')} isLoading={sendCode.isPending} onPress={submitEmail} />
      <Button variant="plain" isCompact label={t('signIn.skip')} onPress={() => navigation.goBack()} />
      <Button
        variant="link"
        isCompact
        label={t('information.privacy.title')}
        onPress={() => navigation.navigate('Information', { page: 'privacy' })}
      />
    </>
  );
}
