import { Observable } from '../../src/services/observable';

/** The switches of the stand-ins. The first option of each is its default. */
export const CONTROL_OPTIONS = {
  network: ['online', 'offline', 'server unavailable'],
  subscription: ['none', 'premium', 'trial', 'lapsed'],
  nextPurchase: ['purchased', 'refused', 'pending', 'cancelled', 'slow', 'store unavailable'],
  microphone: ['granted', 'undetermined', 'denied'],
  recognizer: ['browser', 'scripted', 'unavailable'],
  voice: ['browser', 'silent', 'none'],
  disk: ['free', 'full'],
  notifications: ['granted', 'denied'],
} as const;

export type ControlValues = {
  -readonly [TName in keyof typeof CONTROL_OPTIONS]: (typeof CONTROL_OPTIONS)[TName][number];
} & {
  /** What the scripted recognizer hears. */
  scriptedSpeech: string;
  clockOffsetDays: number;
  purchasedPlan: 'monthly' | 'yearly';
};

export type Controls = Observable<ControlValues>;

export function createControls(values?: Partial<ControlValues>): Controls {
  return new Observable<ControlValues>({
    network: 'online',
    subscription: 'none',
    nextPurchase: 'purchased',
    microphone: 'granted',
    recognizer: 'browser',
    voice: 'browser',
    disk: 'free',
    notifications: 'granted',
    scriptedSpeech: 'Yo gusto el café',
    clockOffsetDays: 0,
    purchasedPlan: 'yearly',
    ...values,
  });
}

export function subscribeToControl(controls: Controls, name: keyof ControlValues, listener: () => void): () => void {
  let previousValue = controls.getValue()[name];
  return controls.subscribe(() => {
    if (controls.getValue()[name] === previousValue) return;
    previousValue = controls.getValue()[name];
    listener();
  });
}
