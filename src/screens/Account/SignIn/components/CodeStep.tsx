import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../../api/apiError';
import { AppText, Button } from '../../../../components/atoms';
import { PageHeading } from '../../../../components/molecules';
import { SIGN_IN_CODE_LENGTH } from '../../../../domain/signInInput';
import { formatError } from '../../../../i18n/formatters';
import { useSecondsUntil, useSendCode, useVerifyCode, type SentCode } from '../hooks/useSignIn';
import { CodeInput } from './CodeInput';

interface CodeStepProps {
  sentCode: SentCode;
  /** Null returns to the e-mail step. */
  onChange: (sentCode: SentCode | null) => void;
}

export function CodeStep({ sentCode: { email, resendTime }, onChange }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);
  const resendCode = useSendCode(onChange);
  const secondsUntilResend = useSecondsUntil(resendTime);
  const error = resendCode.error ?? verifyCode.error;

  function submitCode(completeCode: string): void {
    resendCode.reset();
    verifyCode.mutate(completeCode, {
      onError: failure => {
        if (hasErrorCode(failure, 'wrong_code', 'expired_code')) setCode('');
      },
    });
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) submitCode(newCode);
  }

  return (
    <>
      <PageHeading title={t('signIn.codeTitle')} subtitle={t('signIn.codeHint', { email })} />
      <CodeInput code={code} isInvalid={verifyCode.isError && code === ''} onChange={changeCode} />
      {error && (
        <AppText role="alert" variant="caption" color="red">
          {formatError(t, error)}
        </AppText>
      )}
      <Button
        label={t('signIn.title')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      {secondsUntilResend > 0 ? (
        <AppText color="neutral" isCentered>
          {t('signIn.resendIn', { count: secondsUntilResend })}
        </AppText>
      ) : (
        <Button
          variant="muted"
          label={t('signIn.resend')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate(email)}
        />
      )}
      <Button variant="plain" isCompact label={t('signIn.changeEmail')} onPress={() => onChange(null)} />
    </>
  );
}
