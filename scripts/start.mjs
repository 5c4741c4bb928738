import { ensurePackages } from './packages.mjs';
import { run } from './run.mjs';

ensurePackages();
// Even in offline mode, Expo tries to download React Native DevTools as it starts. Only its headless
// mode does not, and that shows no QR code and takes no keys.
run('expo', ['start', '--go', ...process.argv.slice(2)]);
