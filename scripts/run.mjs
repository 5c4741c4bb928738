import { spawnSync } from 'node:child_process';
import { delimiter, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a tool from the project's folder. Expo is put in offline mode, with no telemetry. */
export function succeeds(command, args, env = {}) {
  const { status } = spawnSync(command, args, {
    cwd: PROJECT,
    stdio: 'inherit',
    // npm and the packages' tools are batch files on Windows.
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: `${resolve(PROJECT, 'node_modules/.bin')}${delimiter}${process.env.PATH}`,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  });
  return status === 0;
}

/** Ends this script if the tool fails. */
export function run(command, args, env) {
  console.log(`\n> ${command} ${args.join(' ')}`);
  if (!succeeds(command, args, env)) process.exit(1);
}
