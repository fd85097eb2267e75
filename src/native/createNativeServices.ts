import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { AppServices } from '../services/interfaces/appServices';
import { createAudioPlayer } from './audioPlayer';
import { databases } from './databases';
import { createDevice } from './device';
import { fileSystem } from './fileSystem';
import { createNetworkStatus } from './networkStatus';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { createRecorder } from './recorder';
import { secureStorage } from './secureStorage';
import { createSpeechRecognizer } from './speechRecognizer';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { createSubscriptionService } from './subscriptions';

export function createNativeServices(apiUrl: string): AppServices {
  const clock = { getTime: () => Date.now() };
  return {
    http: axios.create({ baseURL: apiUrl }),
    openWebSocket: url => new WebSocket(url),
    databases,
    keyValueStorage: AsyncStorage,
    secureStorage,
    fileSystem,
    audioPlayer: createAudioPlayer(),
    recorder: createRecorder(),
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer: createSpeechSynthesizer(),
    permissions,
    networkStatus: createNetworkStatus(),
    device: createDevice(),
    notifications,
    clock,
    subscriptions: createSubscriptionService(clock),
  };
}
