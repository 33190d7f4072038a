// Stand-ins that let the phone app run in a browser: localStorage, downloads and browser print.
import { getDeviceLocale } from '@/services/device/locale';
import type {
  ExportFile,
  KeyValueStorage,
  PickOutcome,
  PrintDocument,
  SaveOutcome,
  Services,
} from '@/services/types';

const KEY_PREFIX = 'wormwell.';
const SENTINEL_KEY = 'wormwell-sentinel';

const browserStorage: KeyValueStorage = {
  read: (key) => localStorage.getItem(KEY_PREFIX + key),
  write: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  remove: (key) => localStorage.removeItem(KEY_PREFIX + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  hasSentinel: () => localStorage.getItem(SENTINEL_KEY) !== null,
  createSentinel: () => localStorage.setItem(SENTINEL_KEY, ''),
};

async function printDocument({ html }: PrintDocument): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  const frameLoad = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await frameLoad;
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

/** A browser makes a PDF only through its print dialog. */
async function saveFile(file: ExportFile): Promise<SaveOutcome> {
  if (file.format === 'pdf') {
    await printDocument(file.document);
  } else {
    const href = URL.createObjectURL(new Blob([file.text]));
    Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
  }
  return { status: 'saved', fileName: file.fileName };
}

async function pickTextFile(maxByteCount: number): Promise<PickOutcome> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return { status: 'cancelled' };
  return file.size > maxByteCount
    ? { status: 'tooLarge' }
    : { status: 'picked', text: await file.text() };
}

export function createBrowserServices(): Services {
  return {
    storage: browserStorage,
    exporter: { saveFile, shareFile: async (file) => void (await saveFile(file)), pickTextFile },
    printer: { printDocument },
    haptics: { playFeedback: () => undefined },
    locale: getDeviceLocale(),
  };
}
