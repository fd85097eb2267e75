import type { AxiosInstance } from 'axios';
import type { AudioPlayer, Recorder, SpeechRecognizer, SpeechSynthesizer } from './audio';
import type { Clock, Device, NetworkStatus, Notifications, Permissions } from './device';
import type { DatabaseProvider, FileSystem, KeyValueStorage } from './storage';
import type { SubscriptionService } from './subscriptions';

/** Everything outside the app's own code. An entry point passes native adapters or stand-ins. */
export interface AppServices {
  /** Its defaults.baseURL is the API's absolute address. */
  http: AxiosInstance;
  openWebSocket: (url: string) => WebSocket;
  databases: DatabaseProvider;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  fileSystem: FileSystem;
  audioPlayer: AudioPlayer;
  recorder: Recorder;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  permissions: Permissions;
  networkStatus: NetworkStatus;
  device: Device;
  notifications: Notifications;
  clock: Clock;
  subscriptions: SubscriptionService;
}
