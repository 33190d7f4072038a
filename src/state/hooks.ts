import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Formatter } from '@/lib/formatter';
import { useServices } from '@/services/ServicesContext';

import { selectFormatter } from './selectors';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useFormatter(): Formatter {
  const { locale } = useServices();
  return useAppSelector((state) => selectFormatter(state, locale));
}
