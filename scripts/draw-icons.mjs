import { chromium } from '@playwright/test';
import { resolve } from 'node:path';

import { ensureBrowser } from './browser.mjs';
import { PROJECT } from './run.mjs';

// A sewn-on button inside a running stitch. It keeps within the circle that Android's masks spare.
const MARK = `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="VIEW" width="1024" height="1024">
    <g fill="none" stroke-linecap="round">
      <circle r="290" stroke="#B7956C" stroke-width="14" pathLength="48" stroke-dasharray="1.1 0.9"/>
      <circle r="232" fill="#80603D"/>
      <circle r="180" stroke="#B7956C" stroke-width="8"/>
      <path d="M-62 -62h0M62 -62h0M-62 62h0M62 62h0" stroke="#3D3329" stroke-width="62"/>
      <path d="M-62 -62L62 62M62 -62L-62 62" stroke="#FFFCF8" stroke-width="22"/>
    </g>
  </svg>`;

const PICTURES = [
  { file: 'icon.png', half: 380, background: '#FAF7F2' },
  { file: 'mark.png', half: 512, background: 'transparent' },
];

const browser = await chromium.launch({ executablePath: ensureBrowser() || undefined });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { file, half, background } of PICTURES) {
  const svg = MARK.replace('VIEW', `${-half} ${-half} ${half * 2} ${half * 2}`);
  await page.setContent(`<body style="margin:0;background:${background}">${svg}</body>`);
  await page.screenshot({
    path: resolve(PROJECT, 'assets', file),
    omitBackground: background === 'transparent',
  });
}
await browser.close();
