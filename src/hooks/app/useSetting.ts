import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from '../../store/openStore';
import { updateSettings, type Settings } from '../../store/settingsSlice';

export function useSetting<TKey extends keyof Settings>(key: TKey): [Settings[TKey], (value: Settings[TKey]) => void] {
  const dispatch = useDispatch();
  const value = useSelector((state: RootState) => state.settings[key]);
  return [value, newValue => dispatch(updateSettings({ [key]: newValue }))];
}
