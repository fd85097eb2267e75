import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { ControlValues } from '../dev/standIns/controls';
import { App } from '../src/App';
import { QueryProvider } from '../src/bootstrap/QueryProvider';
import { ConfirmationProvider, ToastProvider } from '../src/components/organisms';
import { RuntimeContext } from '../src/context/RuntimeContext';
import type { NewStudyEvent } from '../src/domain/study/events';
import { createI18n } from '../src/i18n/createI18n';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootStackParamList } from '../src/navigation/types';
import { updateSettings, type Settings } from '../src/store/settingsSlice';
import { startRuntime, type TestPhone } from './services';

interface RenderOptions {
  controls?: Partial<ControlValues>;
  settings?: Partial<Settings>;
  events?: NewStudyEvent[];
  /** The time between the events and the render. */
  elapsedDays?: number;
  prepare?: (phone: TestPhone) => void;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

/** Lets pending queries, mutations and short timers finish. */
export async function advanceTime(durationMs = 300) {
  const stepCount = 5;
  for (let step = 0; step < stepCount; step++) await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
}

async function preparePhone({ controls, settings, events = [], elapsedDays = 0, prepare }: RenderOptions) {
  const phone = await startRuntime(controls);
  prepare?.(phone);
  phone.runtime.store.dispatch(
    updateSettings({ hasCompletedOnboarding: true, hasAcceptedAiNotice: true, ...settings }),
  );
  await phone.runtime.studyLog.appendEvents(events);
  phone.controls.mergeValue({ clockOffsetDays: elapsedDays });
  await phone.runtime.entitlements.refreshEntitlement();
  await jest.advanceTimersByTimeAsync(10);
  return phone;
}

/** Renders the whole app in English, after onboarding unless settings says otherwise. */
export async function renderApp(options: RenderOptions = {}) {
  const { runtime, ...phone } = await preparePhone(options);
  render(<App services={phone.services} />);
  await advanceTime();
  return { ...phone, userDatabase: runtime.userDatabase };
}

/** Renders the navigator with one route open above the tabs. */
export async function renderRoute<TRoute extends keyof RootStackParamList>(
  name: TRoute,
  params: RootStackParamList[TRoute],
  options: RenderOptions = {},
) {
  const phone = await preparePhone(options);
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={phone.services.device.initialMetrics}>
        <I18nextProvider i18n={createI18n('en')}>
          <RuntimeContext value={phone.runtime}>
            <StoreProvider store={phone.runtime.store}>
              <QueryProvider>
                <ToastProvider>
                  <ConfirmationProvider>
                    <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}>
                      <RootNavigator />
                    </NavigationContainer>
                  </ConfirmationProvider>
                </ToastProvider>
              </QueryProvider>
            </StoreProvider>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  return { ...phone, userDatabase: phone.runtime.userDatabase };
}

export async function pressElement(element: ReturnType<typeof screen.getByText>) {
  fireEvent.press(element, { nativeEvent: { pageY: 0 } });
  await advanceTime();
}

/** Presses the last match, which is the topmost one. */
export function pressButton(name: string | RegExp) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1)!);
}

export function selectOption(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function selectOptionAt(optionIndex: number) {
  return pressElement(screen.getAllByRole('radio')[optionIndex]!);
}

export function openTab(name: string) {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
