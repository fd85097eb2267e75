import axios, { AxiosError } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import type { AppServices } from '../../src/services/interfaces/appServices';
import { subscribeToControl, type Controls } from './controls';

type SwitchedServices = Pick<AppServices, 'http' | 'networkStatus' | 'permissions' | 'notifications' | 'clock'>;

/** The stand-ins that only follow a switch. The preview and the tests share them. */
export function createSwitchedServices(controls: Controls, apiUrl: string): SwitchedServices {
  const http = axios.create({ baseURL: apiUrl });
  http.interceptors.request.use(config => {
    const { network } = controls.getValue();
    if (network === 'online') return config;
    const data = { code: 'service_unavailable', message: 'the network switch is set to "server unavailable"' };
    const response = network === 'offline' ? undefined : { status: 503, statusText: '', headers: {}, config, data };
    throw new AxiosError(
      `the network switch is set to "${network}"`,
      AxiosError.ERR_NETWORK,
      config,
      undefined,
      response,
    );
  });

  return {
    http,
    clock: { getTime: () => Date.now() + controls.getValue().clockOffsetDays * millisecondsInDay },
    networkStatus: {
      subscribe: listener => {
        const reportStatus = (): void => listener(controls.getValue().network !== 'offline');
        reportStatus();
        return subscribeToControl(controls, 'network', reportStatus);
      },
    },
    permissions: {
      checkSpeech: async () => controls.getValue().microphone,
      requestSpeech: async () => {
        if (controls.getValue().microphone === 'undetermined') controls.mergeValue({ microphone: 'granted' });
        return controls.getValue().microphone;
      },
      openSettings: async () => controls.mergeValue({ microphone: 'granted', notifications: 'granted' }),
    },
    notifications: {
      requestPermission: async () => controls.getValue().notifications === 'granted',
      scheduleDailyReminder: async reminder =>
        console.info(`Daily reminder from ${new Date(reminder.firstTime).toLocaleString()}: ${reminder.title}`),
      cancelDailyReminder: () => Promise.resolve(),
    },
  };
}
