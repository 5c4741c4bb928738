import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

/** The largest font that the app draws with is well under this. */
const MOST_BYTES = 800_000;
const FONTS = 4;

// Fails if a library has slipped a font or another large file into the exported phone bundles.
const folder = process.argv[2];
const { fileMetadata } = JSON.parse(readFileSync(resolve(folder, 'metadata.json'), 'utf8'));
for (const [platform, { assets }] of Object.entries(fileMetadata)) {
  const fonts = assets.filter(({ ext }) => ext === 'ttf');
  const large = assets.filter(({ path }) => statSync(resolve(folder, path)).size > MOST_BYTES);
  if (fonts.length !== FONTS || large.length > 0) {
    console.error(`${platform} should pack ${FONTS} fonts and nothing large:`, { fonts, large });
    process.exitCode = 1;
  }
}
