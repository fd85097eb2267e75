import { startCase } from 'es-toolkit';
import { clear as clearIndexedDb } from 'idb-keyval';
import { useSyncExternalStore, type ReactElement } from 'react';
import { CONTROL_OPTIONS, type Controls } from '../standIns/controls';

async function resetPhone(): Promise<void> {
  localStorage.clear();
  await clearIndexedDb();
  location.reload();
}

export function PhoneControls({ controls }: { controls: Controls }): ReactElement {
  const values = useSyncExternalStore(controls.subscribe, controls.getValue);
  // A store account that has subscribed can only lapse. "New phone" gives one that never has.
  const isUnreachable = (name: string, option: string): boolean =>
    name === 'subscription' && option === 'none' && values.subscription !== 'none';
  return (
    <>
      <h2>Phone stand-ins</h2>
      {Object.entries(CONTROL_OPTIONS).map(([name, options]) => (
        <label key={name}>
          {startCase(name)}
          <select
            value={values[name as keyof typeof CONTROL_OPTIONS]}
            onChange={event => controls.mergeValue({ [name]: event.target.value })}
          >
            {options.map(option => (
              <option key={option} disabled={isUnreachable(name, option)}>
                {option}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Scripted Speech
        <input
          value={values.scriptedSpeech}
          onChange={event => controls.mergeValue({ scriptedSpeech: event.target.value })}
        />
      </label>
      <label>
        Clock Offset (days)
        <input
          type="number"
          value={values.clockOffsetDays}
          onChange={event => controls.mergeValue({ clockOffsetDays: Number(event.target.value) })}
          onBlur={() => window.frames[0]?.location.reload()}
        />
      </label>
      <button onClick={() => void resetPhone()}>New phone</button>
    </>
  );
}
