import MockAdapter from 'axios-mock-adapter';
import { noop, once } from 'es-toolkit';

import { createBlobFileSystem, readBlob } from '../dev/standIns/blobFileSystem';
import { createControls, type ControlValues } from '../dev/standIns/controls';
import { createScriptedRecognizer, createSilentSynthesizer } from '../dev/standIns/scriptedSpeech';
import { createSubscriptionFake } from '../dev/standIns/subscriptionFake';
import { createSwitchedServices } from '../dev/standIns/switchedServices';
import type { Credentials } from '../src/services/account/session';
import type { AppServices } from '../src/services/interfaces/appServices';
import type { AudioPlayer, PlayerEvent } from '../src/services/interfaces/audio';
import type { Device } from '../src/services/interfaces/device';
import type { KeyValueStorage } from '../src/services/interfaces/storage';
import { createRuntime } from '../src/services/runtime';
import { openBuiltContent, openMemoryDatabase } from './content';

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

class MockAudioPlayer implements AudioPlayer {
  state = { isPlaying: false, positionMs: 0, rate: 1 };
  emitEvent: (event: PlayerEvent) => void = noop;
  load: AudioPlayer['load'] = async (_track, onEvent) => void (this.emitEvent = onEvent);
  play = async () => void (this.state.isPlaying = true);
  pause = async () => void (this.state.isPlaying = false);
  stop = this.pause;
  seekTo = async (positionMs: number) => void (this.state.positionMs = positionMs);
  setRate = async (rate: number) => void (this.state.rate = rate);
}

/** One phone's services. Its storage outlives a runtime, so a second runtime on it is a restart of the app. */
export function createTestPhone(controlValues?: Partial<ControlValues>) {
  const controls = createControls(controlValues);
  const files = new Map<string, Blob>();
  const fetchFile = jest.fn<Promise<Response>, Parameters<typeof fetch>>();
  const audioPlayer = new MockAudioPlayer();
  const device: Device = {
    appVersion: '1.0.0',
    languageTags: ['en-GB'],
    initialMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, bottom: 34, left: 0, right: 0 },
    },
    getId: async () => 'test-device',
    playHaptic: noop,
    hideSplashScreen: async () => undefined,
    shareFile: async () => undefined,
    deleteTemporaryFiles: async () => undefined,
  };
  const services: AppServices = {
    ...createSwitchedServices(controls, 'http://api.test'),
    openWebSocket: () => ({ close: noop }) as unknown as WebSocket,
    databases: {
      openBundledContent: openBuiltContent,
      openUserDatabase: once(() => openMemoryDatabase()),
      openContentFile: async path =>
        openMemoryDatabase(new Uint8Array(await (await readBlob(files, path)).arrayBuffer())),
    },
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileSystem: createBlobFileSystem(files, controls, fetchFile),
    audioPlayer,
    recorder: { start: async () => undefined, stop: async () => 'recording.m4a' },
    speechRecognizer: createScriptedRecognizer(controls),
    speechSynthesizer: createSilentSynthesizer(controls),
    device,
    subscriptions: createSubscriptionFake(controls, device),
  };
  return { services, controls, files, fetchFile, audioPlayer, mockApi: new MockAdapter(services.http) };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export async function startRuntime(controlValues?: Partial<ControlValues>) {
  const phone = createTestPhone(controlValues);
  return { ...phone, runtime: await createRuntime(phone.services) };
}

export function createCredentials(accountId = 'mei', generation = 1): Credentials {
  return {
    account_id: accountId,
    email: `${accountId}@example.com`,
    access_token: `access-${generation}`,
    refresh_token: `refresh-${generation}`,
  };
}
