// What the app needs from the device. Each entry point passes its own implementations.
import type { NumberLocale } from '@/lib/parseNumber';
import type { PaperSize } from '@/lib/print/paper';

/** Every method may throw, including when the store cannot be opened. */
export interface KeyValueStorage {
  read(key: string): string | null;
  write(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  /** The sentinel is kept outside the store, so it outlives a store that was discarded as corrupt. */
  hasSentinel(): boolean;
  createSentinel(): void;
}

export interface PrintDocument {
  html: string;
  paperSize: PaperSize;
}

export type ExportFile =
  | { format: 'pdf'; fileName: string; document: PrintDocument }
  | { format: 'csv' | 'json'; fileName: string; text: string };

export type SaveOutcome = { status: 'saved'; fileName: string } | { status: 'cancelled' };

export type PickOutcome =
  { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

/** Every method rejects on failure. A cancellation is not a failure. */
export interface Exporter {
  /** Asks for a location and writes file there. The outcome has the final file name. */
  saveFile(file: ExportFile): Promise<SaveOutcome>;
  shareFile(file: ExportFile): Promise<void>;
  pickTextFile(maxByteCount: number): Promise<PickOutcome>;
}

export interface Printer {
  /** Resolves after printing or cancellation, and rejects when printing is unavailable. */
  printDocument(document: PrintDocument): Promise<void>;
}

export type HapticEvent = 'add' | 'delete' | 'dragStart' | 'bandReached';

export interface Haptics {
  /** Never throws. */
  playFeedback(event: HapticEvent): void;
}

export interface DeviceLocale extends NumberLocale {
  languageTag: string;
  regionCode: string | null;
}

export interface Services {
  storage: KeyValueStorage;
  exporter: Exporter;
  printer: Printer;
  haptics: Haptics;
  locale: DeviceLocale;
}
