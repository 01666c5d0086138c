// Draws the icons and the splash image in assets/. Run with `npx tsx dev/scripts/drawAssets.ts`.
import path from 'node:path';

import { chromium } from 'playwright-core';

import { findChromium } from './launcher/prerequisites';
import { runScript } from './launcher/script';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const FOOTPRINT_COLOR = '#0B1120';
const GRADIENT_BAND_COUNT = 40;

// Every drawing uses a 100 × 100 canvas whose origin is at its center.

/** Flat diagonal bands, because Chromium dithers a real gradient and that multiplies the file size. */
const BACKGROUND = Array.from({ length: GRADIENT_BAND_COUNT }, (_, index) => {
  const fraction = index / GRADIENT_BAND_COUNT;
  const color = `color-mix(in srgb, #F97316, #FB923C ${fraction * 100}%)`;
  return `<rect transform="rotate(45)" x="${142 * fraction - 71}" y="-71" width="142" height="142" style="fill:${color}"/>`;
}).join('');

const RIGHT_FOOTPRINT = `
  <path d="M-1.5-24C5.5-24 10.5-15.5 10.5-6.5C10.5-1 8.8 2.5 8 6Q7.5 8 5.5 8H-4.5
    Q-6.5 8-6.8 6C-7.3 2-9.5-2.5-9.5-9.5C-9.5-17.5-6.5-24-1.5-24Z"/>
  <path d="M-4.7 12H5.5Q7.5 12 7.5 14V17A7.1 7.1 0 0 1-6.7 17V14Q-6.7 12-4.7 12Z"/>`;

function drawFootprints(scale: number): string {
  return `
    <g fill="${FOOTPRINT_COLOR}" transform="scale(${scale})">
      <g transform="translate(14 -7) rotate(10)">${RIGHT_FOOTPRINT}</g>
      <g transform="translate(-14 8) scale(-1 1) rotate(10)">${RIGHT_FOOTPRINT}</g>
    </g>`;
}

const ASSETS = [
  { fileName: 'icon.png', sizePx: 1024, drawing: BACKGROUND + drawFootprints(1) },
  { fileName: 'adaptive-icon-background.png', sizePx: 432, drawing: BACKGROUND },
  // Android's launcher masks keep only the central 61% of the canvas.
  { fileName: 'adaptive-icon-foreground.png', sizePx: 432, drawing: drawFootprints(0.66) },
  {
    fileName: 'splash-icon.png',
    sizePx: 736,
    drawing: `
      <circle r="49" fill="#F97316" fill-opacity="0.12" stroke="#F97316" stroke-opacity="0.4" stroke-width="0.6"/>
      <clipPath id="disc"><circle r="34"/></clipPath>
      <g clip-path="url(#disc)">${BACKGROUND}</g>${drawFootprints(0.62)}`,
  },
];

async function drawAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, drawing } of ASSETS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">${drawing}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

runScript(drawAssets);
