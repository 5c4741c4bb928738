import { ensureBrowser } from './browser.mjs';
import { ensurePackages } from './packages.mjs';
import { run } from './run.mjs';

const [project, ...options] = process.argv.slice(2);

ensurePackages();
run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
run('playwright', ['test', '--project', project, '--workers', '1', ...options], {
  CHROMIUM_PATH: ensureBrowser(),
});
