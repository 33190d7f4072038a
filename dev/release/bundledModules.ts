import { readFileSync } from 'node:fs';

import type { Platform } from './expoCli';
import { inspectProductionExport } from './productionExport';

/** The source map of a bytecode bundle omits modules that hold only data, such as JSON files. */
const EXPORT_FLAGS = ['--no-bytecode', '--source-maps'];

/** Returns the path of each module in the production bundle, such as "/src/AppRoot.tsx". */
export function listBundledModules(platform: Platform): string[] {
  return inspectProductionExport(platform, EXPORT_FLAGS, ({ bundlePath }) => {
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return sourceMap.sources.map((source) => source.replaceAll('\\', '/'));
  });
}
