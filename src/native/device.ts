import { writeFile } from '@dr.pogodin/react-native-fs';
import BootSplash from 'react-native-bootsplash';
import { getUniqueId, getVersion } from 'react-native-device-info';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import Share from 'react-native-share';
import type { Device } from '../services/interfaces/device';
import { createTemporaryPath, deleteTemporaryFiles } from './temporaryFiles';

const HAPTIC_TYPES = { selection: 'impactLight', success: 'notificationSuccess', error: 'notificationError' } as const;

export function createDevice(): Device {
  return {
    appVersion: getVersion(),
    languageTags: getLocales().map(locale => locale.languageTag),
    initialMetrics: initialWindowMetrics,
    getId: getUniqueId,
    playHaptic: kind => triggerHaptic(HAPTIC_TYPES[kind]),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    deleteTemporaryFiles,
    shareFile: async ({ name, mimeType, text }) => {
      const path = await createTemporaryPath(name);
      await writeFile(path, text, 'utf8');
      await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    },
  };
}
