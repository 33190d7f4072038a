import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpoCommand, type Platform } from './expoCli';

export interface ExportedFiles {
  bundlePath: string;
  assetPaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function listExportedFiles(outputDirectory: string, platform: Platform): ExportedFiles {
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  const metadata: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  // Assets are named by content hash, so identical files share one path.
  const assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
  return { bundlePath: path.join(outputDirectory, bundle), assetPaths: [...assetPaths] };
}

/** Exports the production entry to a temporary directory, which exists until inspect returns. */
export function inspectProductionExport<Result>(
  platform: Platform,
  exportFlags: string[],
  inspect: (files: ExportedFiles) => Result,
): Result {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'wormwell-export-'));
  try {
    const args = ['--platform', platform, '--output-dir', outputDirectory, ...exportFlags];
    runExpoCommand('expo', ['export', ...args]);
    return inspect(listExportedFiles(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
