import type { Metrics } from 'react-native-safe-area-context';

export interface Device {
  appVersion: string;
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  initialMetrics: Metrics | null;
  getId: () => Promise<string>;
  playHaptic: (kind: 'selection' | 'success' | 'error') => void;
  hideSplashScreen: () => Promise<void>;
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  /** Deletes the last voice recording and the shared files. */
  deleteTemporaryFiles: () => Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
}

export interface NetworkStatus {
  /** Calls listener with the current status and on every change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** "Speech" is the microphone and, on iOS, speech recognition. */
export interface Permissions {
  checkSpeech: () => Promise<PermissionStatus>;
  requestSpeech: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export interface DailyReminder {
  /** Epoch milliseconds of the first notification. */
  firstTime: number;
  title: string;
  body: string;
  channelName: string;
}

export interface Notifications {
  requestPermission: () => Promise<boolean>;
  scheduleDailyReminder: (reminder: DailyReminder) => Promise<void>;
  cancelDailyReminder: () => Promise<void>;
}
