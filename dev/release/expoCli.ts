import { execFileSync } from 'node:child_process';
import path from 'node:path';

export type Platform = 'android' | 'ios';
export type AppVariant = 'production' | 'development';

export const PROJECT_ROOT = path.join(__dirname, '..', '..');

/** The executables that the expo package installs. */
const EXECUTABLE_PATHS = {
  expo: require.resolve('expo/bin/cli'),
  'expo-modules-autolinking': require.resolve('expo/bin/autolinking'),
};

/** Runs command offline in the project root and returns its stdout. Throws if it fails. */
export function runExpoCommand(
  command: keyof typeof EXECUTABLE_PATHS,
  args: string[],
  appVariant: AppVariant = 'production',
): string {
  return execFileSync(process.execPath, [EXECUTABLE_PATHS[command], ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      APP_VARIANT: appVariant,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
