// Renders the app's icons and splash images: a chat bubble whose bottom line is highlighted.
// Usage: CHROMIUM_PATH=<executable> node dev/render-icons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const IMAGE_SIZE = 1024;
/** Android crops an adaptive icon to a circle whose diameter is 61% of the image. */
const ADAPTIVE_SCALE = 0.62;
const SPLASH_SCALE = 0.9;

const { light, dark } = JSON.parse(readFileSync(new URL('../src/theme/tokens.json', import.meta.url))).colors;

const ON_DARK = { bubble: light.background, line: '#C3CABE', highlight: light.accent, highlightedLine: light.onAccent };
const ON_LIGHT = { ...ON_DARK, bubble: light.inverse, line: light.textMuted };
const GRAYSCALE = { bubble: 'white', line: '#999999', highlight: 'black', highlightedLine: 'white' };

const BUBBLE_PATH =
  'M372 202H652A196 196 0 0 1 848 398V626A196 196 0 0 1 652 822H204A28 28 0 0 1 176 794V398A196 196 0 0 1 372 202Z';
const HIGHLIGHT_PATH =
  'M282 548L768 526Q792 525 788 548L765 674Q762 692 742 693L256 715Q232 716 236 693L259 567Q262 549 282 548Z';

function drawMark({ bubble, line, highlight, highlightedLine }, scale = 1) {
  return `
    <g transform="scale(${scale})" transform-origin="512 512" stroke-linecap="round">
      <path d="${BUBBLE_PATH}" fill="${bubble}"/>
      <path d="M336 352H688M336 448H564" stroke="${line}" stroke-width="44"/>
      <path d="${HIGHLIGHT_PATH}" fill="${highlight}"/>
      <path d="M342 620H682" stroke="${highlightedLine}" stroke-width="56"/>
    </g>`;
}

const drawBackground = (color) => `<rect width="1024" height="1024" fill="${color}"/>`;
const drawSilhouette = (content) =>
  `<mask id="shape">${content}</mask><g mask="url(#shape)">${drawBackground('white')}</g>`;

const IMAGES = {
  'icon.png': drawBackground(light.inverse) + drawMark(ON_DARK),
  'icon-dark.png': drawMark(ON_DARK),
  'icon-tinted.png': drawBackground('black') + drawMark(GRAYSCALE),
  'adaptive-icon.png': drawMark(ON_DARK, ADAPTIVE_SCALE),
  'adaptive-icon-monochrome.png': drawSilhouette(drawMark(GRAYSCALE, ADAPTIVE_SCALE)),
  'splash-light.png': drawMark(ON_LIGHT, SPLASH_SCALE),
  'splash-dark.png': drawMark({ ...ON_DARK, bubble: dark.inverse }, SPLASH_SCALE),
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, content] of Object.entries(IMAGES)) {
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 1024 1024" display="block">${content}</svg></body>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
