import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

const EXPO_CLI_PATH = join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI offline and without the developer's own backend address. */
export function runExpo(
  cliArguments: string[],
  variables: Record<string, string | undefined> = {},
) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: undefined,
    NODE_ENV: undefined,
    ...variables,
  };
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env,
  });
}
