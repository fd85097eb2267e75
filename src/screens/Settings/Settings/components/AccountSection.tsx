import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms';
import { ListCard } from '../../../../components/molecules';
import { useRuntime } from '../../../../context/RuntimeContext';
import { useAccountEmail } from '../../../../hooks/access/useAccountEmail';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import { useObservable } from '../../../../hooks/app/useObservable';
import { useAppNavigation } from '../../../../navigation/types';
import { useConfirmSignOut, useSyncState } from '../hooks/useAccountActions';
import { SettingRow } from './SettingRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { synchronizer } = useRuntime();
  const email = useAccountEmail();
  const status = useObservable(synchronizer.status);
  const { unsyncedCount, isSessionExpired } = useSyncState();
  const confirmSignOut = useConfirmSignOut();
  const syncNow = useAppMutation({ mutationFn: () => synchronizer.syncEvents() });

  if (email === null) {
    return (
      <ListCard>
        <SettingRow
          icon="user"
          tone={isSessionExpired ? 'orange' : 'blue'}
          title={t('signIn.title')}
          subtitle={t(isSessionExpired ? 'account.sessionExpired' : 'account.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <SettingRow
        icon="sync"
        tone={status === 'failed' ? 'orange' : 'green'}
        title={
          <AppText weight="bold" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        }
        subtitle={
          status === 'idle' && unsyncedCount > 0
            ? t('account.unsynced', { count: unsyncedCount })
            : t(`account.sync.${status}`)
        }
        onPress={syncNow.mutate}
      />
      <SettingRow icon="signOut" title={t('account.signOut')} onPress={confirmSignOut} />
    </ListCard>
  );
}
