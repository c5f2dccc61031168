// Draws the app icons and the splash image as SVG and renders them to assets/ with Chromium.
import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from '../e2e/support/chromium';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';

const IMAGE_SIZE = 1024;
const RING_RADIUS = 290;
const BAR_WIDTH = 36;
const HUB_RADIUS = 100;
const HUB_RING_RADIUS = 140;

/** Android shows only a central circle of 66/108 of an adaptive icon under every mask. */
const ADAPTIVE_SCALE = 0.68;

/** The lengths of one track's bars: a note's attack and decay. The ring repeats it per track. */
const BAR_LENGTHS = [160, 108, 60, 20];
/** Track indices in the order of their hues. */
const RING_TRACK_INDICES = [0, 6, 3, 5, 2, 4, 1];

/** A waveform wound into a ring around a record button, centered on the origin. */
function drawMark(trackColors: string[], hubColor: string): string {
  const barCount = RING_TRACK_INDICES.length * BAR_LENGTHS.length;
  const bars = Array.from({ length: barCount }, (_, index) => {
    const halfLength = BAR_LENGTHS[index % BAR_LENGTHS.length] / 2;
    const color = trackColors[RING_TRACK_INDICES[Math.floor(index / BAR_LENGTHS.length)]];
    return `<line y1="${-RING_RADIUS + halfLength * 0.6}" y2="${-RING_RADIUS - halfLength * 1.2}"
      transform="rotate(${(360 * index) / barCount})"
      stroke="${color}" stroke-width="${BAR_WIDTH}" stroke-linecap="round"/>`;
  });
  return `${bars.join('')}<circle r="${HUB_RADIUS}" fill="${hubColor}"/>
    <circle r="${HUB_RING_RADIUS}" fill="none" stroke="${hubColor}" stroke-width="26"/>`;
}

function drawImage(mark: string, { scale = 1, background = 'none' } = {}): string {
  const origin = -IMAGE_SIZE / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" style="position: fixed; inset: 0"
    viewBox="${origin} ${origin} ${IMAGE_SIZE} ${IMAGE_SIZE}">
    <rect x="${origin}" y="${origin}" width="100%" height="100%" fill="${background}"/>
    <g transform="scale(${scale})">${mark}</g>
  </svg>`;
}

const lightMark = drawMark(LIGHT_COLORS.tracks, LIGHT_COLORS.record);
const darkMark = drawMark(DARK_COLORS.tracks, DARK_COLORS.record);
const monochromeMark = drawMark(
  DARK_COLORS.tracks.map(() => 'white'),
  'white',
);

const IMAGES = {
  icon: drawImage(darkMark, { background: DARK_COLORS.editorBackground }),
  'icon-tinted': drawImage(monochromeMark, { background: 'black' }),
  'adaptive-foreground': drawImage(darkMark, { scale: ADAPTIVE_SCALE }),
  'adaptive-monochrome': drawImage(monochromeMark, { scale: ADAPTIVE_SCALE }),
  splash: drawImage(lightMark),
  'splash-dark': drawImage(darkMark),
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, svg] of Object.entries(IMAGES)) {
    await page.setContent(svg);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
