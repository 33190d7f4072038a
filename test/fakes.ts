// In-memory stand-ins for the device services.
import { createUniqueFileName } from '@/lib/fileNames';
import type {
  DeviceLocale,
  ExportFile,
  HapticEvent,
  PickOutcome,
  PrintDocument,
} from '@/services/types';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  decimalMark: '.',
  groupingMark: ',',
};
export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalMark: ',',
  groupingMark: '.',
};

export class FakeStorage {
  values = new Map<string, string>();
  /** The key of every successful write, in order. */
  writtenKeys: string[] = [];
  isSentinelPresent = false;
  shouldFailRead = (_key: string) => false;
  shouldFailWrite = (_key: string) => false;

  /** Stores each of initialValues as JSON. */
  constructor(initialValues: Record<string, unknown> = {}) {
    for (const [key, value] of Object.entries(initialValues))
      this.values.set(key, JSON.stringify(value));
  }

  read(key: string) {
    if (this.shouldFailRead(key)) throw new Error(`Simulated read failure for key "${key}"`);
    return this.values.get(key) ?? null;
  }

  write(key: string, value: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Simulated write failure for key "${key}"`);
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  remove(key: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Simulated remove failure for key "${key}"`);
    this.values.delete(key);
  }

  listKeys() {
    return [...this.values.keys()];
  }

  hasSentinel() {
    return this.isSentinelPresent;
  }

  createSentinel() {
    this.isSentinelPresent = true;
  }

  readJson(key: string) {
    return JSON.parse(this.values.get(key) ?? 'null');
  }
}

export class FakeExporter {
  behavior: 'succeed' | 'cancel' | 'fail' = 'succeed';
  savedFiles: ExportFile[] = [];
  sharedFiles: ExportFile[] = [];
  pickOutcome: PickOutcome = { status: 'cancelled' };
  pickCount = 0;
  /** saveFile waits for it, as it waits for the user to choose a location. */
  locationChoice = Promise.resolve();

  async saveFile(file: ExportFile) {
    await this.locationChoice;
    this.throwIfFailing();
    if (this.behavior === 'cancel') return { status: 'cancelled' } as const;
    const existingNames = this.savedFiles.map(({ fileName }) => fileName);
    const fileName = createUniqueFileName(file.fileName, existingNames);
    this.savedFiles.push({ ...file, fileName });
    return { status: 'saved', fileName } as const;
  }

  async shareFile(file: ExportFile) {
    this.throwIfFailing();
    this.sharedFiles.push(file);
  }

  async pickTextFile() {
    this.pickCount += 1;
    this.throwIfFailing();
    return this.pickOutcome;
  }

  private throwIfFailing() {
    if (this.behavior === 'fail') throw new Error('Simulated exporter failure');
  }
}

export class FakePrinter {
  isAvailable = true;
  printedDocuments: PrintDocument[] = [];

  async printDocument(document: PrintDocument) {
    if (!this.isAvailable) throw new Error('Simulated printer failure');
    this.printedDocuments.push(document);
  }
}

export class FakeHaptics {
  events: HapticEvent[] = [];

  playFeedback(event: HapticEvent) {
    this.events.push(event);
  }
}

/** storedValues maps storage keys (materials, recipes, draft, settings, recentMaterials) to values. */
export function createFakeServices(storedValues: Record<string, unknown> = {}, locale = US_LOCALE) {
  return {
    storage: new FakeStorage(storedValues),
    exporter: new FakeExporter(),
    printer: new FakePrinter(),
    haptics: new FakeHaptics(),
    locale,
  };
}
