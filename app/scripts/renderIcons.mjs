// Redraws both platforms' icons and launch logos from src/assets/logo.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const appDir = path.resolve(import.meta.dirname, '..');
const logo = readFileSync(path.join(appDir, 'src/assets/logo.svg'), 'utf8');

const square = '#tile { rx: 0 }';
const round = '#tile { rx: 50% } #hand { scale: 0.9 }';
// Launchers crop the edges of an adaptive icon.
const adaptive = '#tile { display: none } #hand { scale: 0.75 }';
const monochrome = `${adaptive} #hand * { fill: white }`;

const androidScales = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const androidRes = 'android/app/src/main/res';
const iosAssets = 'ios/Deskhand/Images.xcassets';

const pictures = [
  ...Object.entries(androidScales).flatMap(([density, scale]) => {
    const launcher = `${androidRes}/mipmap-${density}/ic_launcher`;
    return [
      [`${launcher}.png`, 48 * scale],
      [`${launcher}_round.png`, 48 * scale, round],
      [`${launcher}_foreground.png`, 108 * scale, adaptive],
      [`${launcher}_monochrome.png`, 108 * scale, monochrome],
      [`${androidRes}/drawable-${density}/launch_logo.png`, 96 * scale],
    ];
  }),
  [`${iosAssets}/AppIcon.appiconset/AppIcon.png`, 1024, square],
  ...[1, 2, 3].map(scale => [
    `${iosAssets}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    96 * scale,
  ]),
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
try {
  const page = await browser.newPage();
  for (const [file, pixels, css = ''] of pictures) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<style>
      body { margin: 0 } svg { display: block } #hand { transform-origin: center } ${css}
    </style>${logo}`);
    await page.screenshot({
      path: path.join(appDir, file),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
