import { ensureBrowser } from './browser.mjs';
import { ensurePackages } from './packages.mjs';
import { run } from './run.mjs';

ensurePackages();
run('prettier', ['--check', '.']);
run('eslint', ['--max-warnings', '0', '.']);
run('tsc', ['--noEmit']);

// A date that slips by a day does so on only one side of Greenwich.
run('jest', [], { TZ: 'Asia/Kolkata' });
run('jest', ['src/domain', 'src/components', 'app/'], { TZ: 'America/Los_Angeles' });

// The phone bundles catch imports that only a browser accepts. Arm has no Hermes compiler.
run('expo', [
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--no-bytecode',
  '--output-dir',
  'dist/phones',
]);
run('node', ['scripts/check-assets.mjs', 'dist/phones']);
run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
run('playwright', ['test', '--project', 'e2e'], { CHROMIUM_PATH: ensureBrowser() });
