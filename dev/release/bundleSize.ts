import { statSync } from 'node:fs';

import type { Platform } from './expoCli';
import { inspectProductionExport } from './productionExport';

export interface BundleSize {
  bytecodeBytes: number;
  assetBytes: number;
  totalBytes: number;
}

/** React Native ships its Hermes compiler for Linux on x64 only. */
export const IS_BYTECODE_SUPPORTED = process.platform !== 'linux' || process.arch === 'x64';

/** Measures `expo export --platform <platform>` with no other flag. */
export function measureBundleSize(platform: Platform): BundleSize {
  return inspectProductionExport(platform, [], ({ bundlePath, assetPaths }) => {
    const bytecodeBytes = statSync(bundlePath).size;
    const assetBytes = assetPaths.reduce((sum, assetPath) => sum + statSync(assetPath).size, 0);
    return { bytecodeBytes, assetBytes, totalBytes: bytecodeBytes + assetBytes };
  });
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}
