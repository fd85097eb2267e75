import { createControls, type Controls, type ControlValues } from '../standIns/controls';

export const CONTROLS_STORAGE_KEY = 'apto-controls';

function readStoredValues(): Partial<ControlValues> {
  return JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}') as Partial<ControlValues>;
}

/** Controls that survive a reload, and that the panel's page and the phone's frame share through localStorage. */
export function createStoredControls(): Controls {
  const controls = createControls(readStoredValues());
  controls.subscribe(() => localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(controls.getValue())));
  window.addEventListener('storage', event => {
    if (event.key === CONTROLS_STORAGE_KEY) controls.mergeValue(readStoredValues());
  });
  return controls;
}
