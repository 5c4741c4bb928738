import { ensurePackages } from './packages.mjs';
import { run } from './run.mjs';

ensurePackages();
// Unless it is headless, Expo downloads React Native DevTools as it starts, even when offline.
run('expo', ['start', '--go', ...process.argv.slice(2)], { EXPO_UNSTABLE_HEADLESS: '1' });
