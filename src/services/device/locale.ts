import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../types';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    decimalMark: locale.decimalSeparator ?? '.',
    groupingMark: locale.digitGroupingSeparator ?? ',',
  };
}
