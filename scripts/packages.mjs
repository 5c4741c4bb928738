import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { PROJECT, run } from './run.mjs';

const MANIFEST = resolve(PROJECT, 'package.json');
const LOCKFILE = resolve(PROJECT, 'package-lock.json');
const STAMP = resolve(PROJECT, 'node_modules/.installed');

function wanted() {
  const hash = createHash('sha256');
  for (const file of [MANIFEST, LOCKFILE].filter(existsSync)) hash.update(readFileSync(file));
  return hash.digest('hex');
}

/** Installs the packages unless they were installed from this very manifest and lockfile. */
export function ensurePackages() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted()) return;
  // A copy made by `npm pack` has no lockfile.
  run('npm', [existsSync(LOCKFILE) ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund']);
  writeFileSync(STAMP, wanted());
}
