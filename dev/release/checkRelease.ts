// Fails if a production bundle contains development code or exceeds its size limit.
import { listBundledModules } from './bundledModules';
import { formatMegabytes, IS_BYTECODE_SUPPORTED, measureBundleSize } from './bundleSize';
import type { Platform } from './expoCli';

const PLATFORMS: Platform[] = ['android', 'ios'];
const ENTRY_MODULE = '/index.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e)\/|^\/(app|src)\/.*\.test\.tsx?$/;
const MAX_TOTAL_BYTES = 6_000_000;

function reportFailure(message: string): void {
  console.error(`FAIL ${message}`);
  process.exitCode = 1;
}

function checkModules(platform: Platform): void {
  const modulePaths = listBundledModules(platform);
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
  console.log(
    `${platform}: ${modulePaths.length} modules, ${developmentPaths.length} of them for development`,
  );
  if (!modulePaths.includes(ENTRY_MODULE)) {
    reportFailure(`${platform}: the source map lacks ${ENTRY_MODULE}, so its path format changed`);
  }
  for (const path of developmentPaths) reportFailure(`${platform}: the bundle contains ${path}`);
}

function checkSize(platform: Platform): void {
  if (!IS_BYTECODE_SUPPORTED) {
    console.warn(`${platform}: size not checked, no Hermes compiler for Linux ${process.arch}`);
    return;
  }
  const { bytecodeBytes, assetBytes, totalBytes } = measureBundleSize(platform);
  const total = formatMegabytes(totalBytes);
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} bytecode + ${formatMegabytes(assetBytes)} assets = ${total}`,
  );
  if (totalBytes > MAX_TOTAL_BYTES) {
    reportFailure(`${platform}: ${total} exceeds the limit of ${formatMegabytes(MAX_TOTAL_BYTES)}`);
  }
}

for (const platform of PLATFORMS) {
  checkModules(platform);
  checkSize(platform);
}
