import { getLocalValue } from '../../database/user/localValues';
import { FREE_ENTITLEMENT } from '../../domain/access';
import { LEVELS } from '../../domain/levels';
import { setEntitlement } from '../../store/entitlementSlice';
import { resetSettings, updateSettings } from '../../store/settingsSlice';
import { runInBackground } from '../runInBackground';
import type { AppRuntime } from '../runtime';
import type { Credentials } from './session';

export async function isOwnedByAnotherAccount(
  { userDatabase }: AppRuntime,
  credentials: Credentials,
): Promise<boolean> {
  const ownerAccountId = await getLocalValue(userDatabase, 'ownerAccountId');
  return ownerAccountId !== null && ownerAccountId !== credentials.account_id;
}

async function clearLearnerData({ aiRequestKeys, services, store, studyLog }: AppRuntime): Promise<void> {
  aiRequestKeys.clear();
  await studyLog.clearData();
  store.dispatch(updateSettings({ recentEntryIds: [] }));
  if (store.getState().entitlement.isFromAccount) store.dispatch(setEntitlement(FREE_ENTITLEMENT));
  await services.device.deleteTemporaryFiles();
}

/** A guest's data joins the account. Another account's data is deleted from the phone, so warn the learner first. */
export async function completeSignIn(runtime: AppRuntime, credentials: Credentials): Promise<void> {
  if (await isOwnedByAnotherAccount(runtime, credentials)) await clearLearnerData(runtime);
  await runtime.studyLog.setOwner(credentials.account_id);
  await runtime.session.storeCredentials(credentials);
}

/** Removes the account's study data from the phone. It works offline too. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const { session } = runtime;
  const credentials = session.credentials.getValue();
  await session.clearCredentials();
  await clearLearnerData(runtime);
  if (credentials) runInBackground(session.revokeCredentials(credentials));
}

export async function deletePhoneData(runtime: AppRuntime): Promise<void> {
  await signOut(runtime);
  for (const level of LEVELS) await runtime.packs.deletePack(level);
  runtime.store.dispatch(setEntitlement(FREE_ENTITLEMENT));
  runtime.store.dispatch(resetSettings());
  runInBackground(runtime.entitlements.refreshEntitlement());
}
