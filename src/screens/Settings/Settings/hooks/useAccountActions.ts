import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../../../context/ConfirmationContext';
import { useRuntime } from '../../../../context/RuntimeContext';
import { useShowToast } from '../../../../context/ToastContext';
import { getLocalValue } from '../../../../database/user/localValues';
import { countUnsyncedEvents } from '../../../../database/user/studyEvents';
import { useAccountEmail } from '../../../../hooks/access/useAccountEmail';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import { useUserDataQuery } from '../../../../hooks/data/useLocalQueries';
import { deletePhoneData, signOut } from '../../../../services/account/accountActions';

interface SyncState {
  unsyncedCount: number;
  /** True after a forced sign-out: the data still belongs to an account, but the phone has no session. */
  isSessionExpired: boolean;
}

export function useSyncState(): SyncState {
  const email = useAccountEmail();
  const { data } = useUserDataQuery(['syncState', email], async ({ userDatabase }) => ({
    unsyncedCount: await countUnsyncedEvents(userDatabase),
    isSessionExpired: email === null && (await getLocalValue(userDatabase, 'ownerAccountId')) !== null,
  }));
  return data ?? { unsyncedCount: 0, isSessionExpired: false };
}

export function useConfirmSignOut(): () => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useRequestConfirmation();
  const { unsyncedCount } = useSyncState();
  const signOutMutation = useAppMutation({ mutationFn: () => signOut(runtime) });
  return () =>
    requestConfirmation({
      title: t('account.signOutTitle'),
      message: unsyncedCount > 0 ? t('account.signOutUnsynced', { count: unsyncedCount }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
      onConfirm: () => signOutMutation.mutate(),
    });
}

export function useDeleteAllData(): { isPending: boolean; confirmDeletion: () => void } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { isSessionExpired } = useSyncState();

  const deleteFromPhone = useAppMutation({
    mutationFn: async (resultText: string) => {
      await deletePhoneData(runtime);
      showToast({ text: resultText });
    },
  });

  const offerPhoneOnlyDeletion = (message: string): void =>
    requestConfirmation({
      title: t('deletion.serverFailedTitle'),
      message,
      confirmLabel: t('deletion.phoneOnly'),
      isDestructive: true,
      onConfirm: () => deleteFromPhone.mutate(t('deletion.phoneOnlyDone')),
    });

  const deleteFromServer = useAppMutation({
    mutationFn: () => runtime.api.delete('/me'),
    onSuccess: () => deleteFromPhone.mutate(t('deletion.done')),
    onError: () => offerPhoneOnlyDeletion(t('deletion.serverFailedMessage')),
  });

  return {
    isPending: deleteFromServer.isPending || deleteFromPhone.isPending,
    confirmDeletion: () => {
      if (isSessionExpired) return offerPhoneOnlyDeletion(t('deletion.signedOutMessage'));
      requestConfirmation({
        title: t('deletion.confirmTitle'),
        message: t('deletion.message'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
        onConfirm: () => deleteFromServer.mutate(),
      });
    },
  };
}
