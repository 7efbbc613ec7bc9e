/** Renders the app icons and launch logos of both platforms from assets/icon/. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import playwrightConfig from '../e2e/support/baseConfig.js';
import { ROOT_DIRECTORY } from './command.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Portside/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ADAPTIVE_ICON_SIZE = 108;
const LEGACY_ICON_SIZE = 48;
const LAUNCH_LOGO_SIZE = 128;

// Crops the 108-unit canvas to the central 72 units.
const SQUARE_CSS = 'svg { scale: 1.5 }';
// Ends the sky at the horizon, or it would tint the water's antialiased edge.
const CIRCLE_CSS =
  'svg { scale: 1.5; clip-path: circle(33.333%) } #background { height: 59px }';

function listAndroidImages([density, scale]) {
  const iconPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  const size = ADAPTIVE_ICON_SIZE * scale;
  return [
    {
      file: `${iconPrefix}.png`,
      size: LEGACY_ICON_SIZE * scale,
      css: CIRCLE_CSS,
    },
    {
      file: `${iconPrefix}_background.png`,
      size,
      css: '#foreground { display: none }',
    },
    {
      file: `${iconPrefix}_foreground.png`,
      size,
      css: '#background { display: none }',
    },
    { file: `${iconPrefix}_monochrome.png`, size, source: 'monochrome.svg' },
    {
      file: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      size: LAUNCH_LOGO_SIZE * scale,
      css: CIRCLE_CSS,
    },
  ];
}

const IMAGES = [
  ...Object.entries(ANDROID_SCALES).flatMap(listAndroidImages),
  ...[2, 3].map(scale => ({
    file: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_SIZE * scale,
    css: CIRCLE_CSS,
  })),
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    css: SQUARE_CSS,
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  },
];

async function renderImage(
  page,
  { file, size, css = '', source = 'icon.svg', isOpaque = false },
) {
  const svg = await readFile(
    path.join(ROOT_DIRECTORY, 'assets/icon', source),
    'utf8',
  );
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden } ${css}</style>${svg}`,
  );
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, file),
    omitBackground: !isOpaque,
  });
}

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
const page = await browser.newPage();
for (const image of IMAGES) {
  await renderImage(page, image);
}
await browser.close();
