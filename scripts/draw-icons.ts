// Draws the files in assets/. Run it with `npx tsx scripts/draw-icons.ts`.
import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/chromium';

const INK = '#171714';
const TICKET =
  'M-300-150q0-40 40-40h520q40 0 40 40v85a65 65 0 0 0 0 130v85q0 40-40 40h-520q-40 0-40-40v-85a65 65 0 0 0 0-130z';
const STAR = 'M-60-112l33 71 78 10-57 54 14 77-68-38-68 38 14-77-57-54 78-10z';

const ticket = (scale: number): string => `
  <g transform="translate(505 500) scale(${scale}) rotate(-12)" stroke="${INK}" stroke-width="26" stroke-linejoin="round">
    <path d="${TICKET}" transform="translate(20 36)" fill="${INK}"/>
    <path d="${TICKET}" fill="#fffdf7"/>
    <path d="${STAR}" fill="#ffd34f" stroke-width="22"/>
    <path d="M135-140v290" stroke-dasharray="36 46" stroke-linecap="round" stroke-width="20"/>
  </g>`;

const ICONS: { file: string; pixels: number; drawing: string }[] = [
  { file: 'icon.png', pixels: 1024, drawing: `<rect width="1024" height="1024" fill="#69d89d"/>${ticket(1.15)}` },
  { file: 'icon-foreground.png', pixels: 1024, drawing: ticket(0.78) },
  {
    // Android uses only its shape, so it is white on nothing.
    file: 'notification-icon.png',
    pixels: 96,
    drawing: `<path transform="translate(512 512) scale(1.5)" d="${TICKET} ${STAR}" fill="#fff" fill-rule="evenodd"/>`,
  },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const { file, pixels, drawing } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${file}`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
