import { ensurePackages } from './packages.mjs';
import { run } from './run.mjs';

ensurePackages();
run('expo', ['start', '--go', ...process.argv.slice(2)]);
