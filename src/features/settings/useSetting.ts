import type { Settings } from '@/lib/schemas';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { settingsChanged } from '@/state/settingsSlice';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);
  return [value, (newValue) => dispatch(settingsChanged({ [name]: newValue }))];
}
