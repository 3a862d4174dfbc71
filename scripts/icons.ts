import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from './lib/chromium.js';
import { APP } from './lib/paths.js';

const ACCENT = '#4f46e5';

/** On a canvas of 100 by 100. */
const BARS = [
  { x: 20, y: 24, width: 38, opacity: 1 },
  { x: 36, y: 43, width: 44, opacity: 1 },
  { x: 28, y: 62, width: 28, opacity: 0.7 },
];

/** `scale` keeps the bars inside the part that a launcher's mask leaves. */
function draw({ scale = 1, radius = 0, ground = ACCENT }): string {
  const bars = BARS.map(
    ({ x, y, width, opacity }) => `<rect x="${x}" y="${y}" width="${width}" height="14" rx="5" opacity="${opacity}"/>`,
  );
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">',
    `<rect width="100" height="100" rx="${radius}" fill="${ground}"/>`,
    `<g fill="#fff" transform="translate(50 50) scale(${scale}) translate(-50 -50)">${bars.join('')}</g>`,
    '</svg>\n',
  ].join('');
}

const rounded = draw({ radius: 22 });
const PICTURES = [
  { path: 'public/icons/icon-192.png', size: 192, svg: rounded },
  { path: 'public/icons/icon-512.png', size: 512, svg: rounded },
  { path: 'public/icons/maskable-512.png', size: 512, svg: draw({ scale: 0.9 }) },
  { path: 'assets/icon.png', size: 1024, svg: draw({}) },
  { path: 'assets/adaptive-icon.png', size: 1024, svg: draw({ scale: 0.66, ground: 'none' }) },
  { path: 'assets/splash-icon.png', size: 512, svg: rounded },
  { path: 'assets/notification-icon.png', size: 96, svg: draw({ scale: 1.4, ground: 'none' }) },
];

writeFileSync(join(APP, 'public/icons/icon.svg'), rounded);

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
for (const { path, size, svg } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({ path: join(APP, path), omitBackground: true });
}
await browser.close();
