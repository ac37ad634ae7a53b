import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Runs the Expo CLI without network access. Throws when it exits with an error. */
export function runExpo(commandArguments: string[], workingDirectory: string): void {
  execFileSync('npx', ['--no', '--', 'expo', ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
