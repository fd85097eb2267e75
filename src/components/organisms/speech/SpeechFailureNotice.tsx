import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../molecules';
import { useServices } from '../../../context/RuntimeContext';
import type { DictationFailure } from '../../../services/audio/dictation';
import { runInBackground } from '../../../services/runInBackground';

export function SpeechFailureNotice({ failure }: { failure: DictationFailure | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  if (!failure) return null;
  const action =
    failure === 'permissionDenied'
      ? { label: t('speech.openSettings'), onPress: () => runInBackground(permissions.openSettings()) }
      : undefined;
  return (
    <Notice
      tone="orange"
      icon="microphoneOff"
      title={t(`speech.${failure}.title`)}
      message={t(`speech.${failure}.message`)}
      action={action}
    />
  );
}
