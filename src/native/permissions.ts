import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permissions } from '../services/interfaces/device';

function listSpeechPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];
}

function areAllAmong(statuses: Record<string, NativeStatus>, ...acceptedStatuses: NativeStatus[]): boolean {
  return Object.values(statuses).every(status => acceptedStatuses.includes(status));
}

export const permissions: Permissions = {
  checkSpeech: async () => {
    const statuses = await checkMultiple(listSpeechPermissions());
    if (areAllAmong(statuses, RESULTS.GRANTED)) return 'granted';
    // The library's DENIED means that the permission can still be requested.
    return areAllAmong(statuses, RESULTS.GRANTED, RESULTS.DENIED) ? 'undetermined' : 'denied';
  },
  requestSpeech: async () =>
    areAllAmong(await requestMultiple(listSpeechPermissions()), RESULTS.GRANTED) ? 'granted' : 'denied',
  openSettings: () => openSettings('application'),
};
