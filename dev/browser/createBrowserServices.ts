import * as indexedDb from 'idb-keyval';
import { version } from '../../package.json';
import type { AppServices } from '../../src/services/interfaces/appServices';
import type { Device } from '../../src/services/interfaces/device';
import type { KeyValueStorage } from '../../src/services/interfaces/storage';
import { createBlobFileSystem, type BlobStore } from '../standIns/blobFileSystem';
import type { Controls } from '../standIns/controls';
import { createSubscriptionFake } from '../standIns/subscriptionFake';
import { createSwitchedServices } from '../standIns/switchedServices';
import { createBrowserAudioPlayer, createBrowserRecorder } from './audio';
import { createBrowserDatabases } from './databases';
import { createBrowserRecognizer, createBrowserSynthesizer } from './speech';

const DEVICE_ID_STORAGE_KEY = 'apto-device-id';

const blobStore: BlobStore = {
  get: indexedDb.get,
  set: indexedDb.set,
  delete: indexedDb.del,
  keys: indexedDb.keys<string>,
};

const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const device: Device = {
  appVersion: version,
  languageTags: [...navigator.languages],
  initialMetrics: null,
  getId: async () => {
    const deviceId = localStorage.getItem(DEVICE_ID_STORAGE_KEY) ?? crypto.randomUUID();
    localStorage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
    return deviceId;
  },
  playHaptic: kind => console.debug(`Haptic: ${kind}`),
  hideSplashScreen: async () => document.getElementById('splash')?.remove(),
  deleteTemporaryFiles: () => Promise.resolve(),
  shareFile: async ({ name, mimeType, text }) =>
    Object.assign(document.createElement('a'), {
      download: name,
      href: URL.createObjectURL(new Blob([text], { type: mimeType })),
    }).click(),
};

export function createBrowserServices(controls: Controls): AppServices {
  return {
    ...createSwitchedServices(controls, `${location.origin}/api`),
    openWebSocket: url => new WebSocket(url),
    databases: createBrowserDatabases(blobStore),
    keyValueStorage,
    secureStorage: keyValueStorage,
    fileSystem: createBlobFileSystem(blobStore, controls, fetch),
    audioPlayer: createBrowserAudioPlayer(),
    recorder: createBrowserRecorder(),
    speechRecognizer: createBrowserRecognizer(controls),
    speechSynthesizer: createBrowserSynthesizer(controls),
    device,
    subscriptions: createSubscriptionFake(controls, device),
  };
}
