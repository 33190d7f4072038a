import type { KeyValueStorage, Services } from '../types';
import { deviceExporter } from './exporter';
import { deviceHaptics } from './haptics';
import { getDeviceLocale } from './locale';
import { devicePrinter } from './printer';

/** storage is a parameter, so that an entry point without MMKV does not import it. */
export function createDeviceServices(storage: KeyValueStorage): Services {
  return {
    storage,
    exporter: deviceExporter,
    printer: devicePrinter,
    haptics: deviceHaptics,
    locale: getDeviceLocale(),
  };
}
