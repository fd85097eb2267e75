import { ApiClient } from '../api/apiClient';
import type { SqlDatabase } from '../database/types';
import { getLocalValue } from '../database/user/localValues';
import { migrateUserDatabase } from '../database/user/migrateUserDatabase';
import { openStore, type AppStore } from '../store/openStore';
import { EntitlementUpdater } from './account/entitlementUpdater';
import { Session } from './account/session';
import { AudioCoordinator } from './audio/audioCoordinator';
import { PackReader } from './audio/packReader';
import { ContentDatabase } from './content/contentDatabase';
import { Downloader } from './downloads/downloader';
import { PackLibrary } from './downloads/packLibrary';
import type { AppServices } from './interfaces/appServices';
import { StudyLog } from './study/studyLog';
import { Synchronizer } from './study/synchronizer';

/** The app's long-lived objects, built on AppServices. */
export interface AppRuntime {
  services: AppServices;
  store: AppStore;
  contentDatabase: ContentDatabase;
  userDatabase: SqlDatabase;
  studyLog: StudyLog;
  session: Session;
  api: ApiClient;
  entitlements: EntitlementUpdater;
  synchronizer: Synchronizer;
  downloader: Downloader;
  packs: PackLibrary;
  packReader: PackReader;
  audio: AudioCoordinator;
  /** The idempotency key of each AI request whose reply has not been stored, by its path and input. */
  aiRequestKeys: Map<string, string>;
}

/** Opens local storage only: start-up never waits for the network. */
export async function createRuntime(services: AppServices): Promise<AppRuntime> {
  const [store, contentDatabase, userDatabase, deviceId] = await Promise.all([
    openStore(services.keyValueStorage),
    ContentDatabase.open(services),
    services.databases.openUserDatabase(),
    services.device.getId(),
  ]);
  const session = new Session(services.http, services.secureStorage, deviceId);
  const api = new ApiClient(services.http, session.authorize);
  const studyLog = new StudyLog(userDatabase, services.clock);
  const downloader = new Downloader(services.fileSystem, api);
  const packs = new PackLibrary(services.fileSystem, downloader);

  await Promise.all([migrateUserDatabase(userDatabase), session.restoreCredentials(), packs.loadStates()]);
  // Completes a sync during which the app was killed.
  await studyLog.projectPulledEvents();
  // iOS keeps keychain entries after an uninstall, so credentials count only together with their account's database.
  if (session.accountId !== (await getLocalValue(userDatabase, 'ownerAccountId'))) await session.clearCredentials();

  return {
    services,
    store,
    contentDatabase,
    userDatabase,
    studyLog,
    session,
    api,
    entitlements: new EntitlementUpdater(services, api, store),
    synchronizer: new Synchronizer(api, session, userDatabase, studyLog),
    downloader,
    packs,
    packReader: new PackReader(services.fileSystem),
    audio: new AudioCoordinator(services),
    aiRequestKeys: new Map(),
  };
}
