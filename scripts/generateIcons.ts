/** Renders the icon and launch PNGs of ios/ and android/ from the SVGs in src/assets/icon. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromiumPath } from './chromiumPath';

interface IconTarget {
  outputPath: string;
  sourceName: 'mark' | 'silhouette';
  pixelSize: number;
  /** Side of the SVG as a fraction of `pixelSize`. */
  artworkScale: number;
  /** The PNG is transparent if this is absent. */
  backgroundColor?: string;
}

const PROJECT_ROOT = join(__dirname, '..');
const SOURCE_DIRECTORY = join(PROJECT_ROOT, 'src/assets/icon');
const IOS_ASSET_CATALOG = join(PROJECT_ROOT, 'ios/Dearfolk/Images.xcassets');
const ANDROID_RESOURCES = join(PROJECT_ROOT, 'android/app/src/main/res');

// Equals ic_launcher_background in Android's colors.xml.
const ICON_BACKGROUND_COLOR = '#A8412B';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];

// Sizes in density-independent pixels.
const LAUNCH_MARK_SIZE = 160;
const NOTIFICATION_ICON_SIZE = 24;
const ADAPTIVE_ICON_SIZE = 108;
const ADAPTIVE_SAFE_ZONE_SIZE = 66;
const MONOCHROME_ARTWORK_SIZE = 48;

function listIosTargets(): IconTarget[] {
  const launchMarks = IOS_SCALES.map<IconTarget>(scale => ({
    outputPath: `${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    sourceName: 'mark',
    pixelSize: LAUNCH_MARK_SIZE * scale,
    artworkScale: 1,
  }));
  const appIcon: IconTarget = {
    outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    sourceName: 'mark',
    pixelSize: 1024,
    artworkScale: 0.96,
    backgroundColor: ICON_BACKGROUND_COLOR,
  };
  return [appIcon, ...launchMarks];
}

function listAndroidTargets(): IconTarget[] {
  return Object.entries(ANDROID_DENSITIES).flatMap<IconTarget>(
    ([density, scale]) => [
      {
        outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        sourceName: 'mark',
        pixelSize: ADAPTIVE_ICON_SIZE * scale,
        artworkScale: ADAPTIVE_SAFE_ZONE_SIZE / ADAPTIVE_ICON_SIZE,
      },
      {
        outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
        sourceName: 'silhouette',
        pixelSize: ADAPTIVE_ICON_SIZE * scale,
        artworkScale: MONOCHROME_ARTWORK_SIZE / ADAPTIVE_ICON_SIZE,
      },
      {
        outputPath: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
        sourceName: 'silhouette',
        pixelSize: NOTIFICATION_ICON_SIZE * scale,
        artworkScale: 1,
      },
      {
        outputPath: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
        sourceName: 'mark',
        pixelSize: LAUNCH_MARK_SIZE * scale,
        artworkScale: 1,
      },
    ],
  );
}

async function renderTarget(page: Page, target: IconTarget): Promise<void> {
  const { outputPath, sourceName, pixelSize, artworkScale, backgroundColor } =
    target;
  const svg = readFileSync(join(SOURCE_DIRECTORY, `${sourceName}.svg`), 'utf8');

  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(`
    <!doctype html>
    <style>
      html { background: ${backgroundColor ?? 'transparent'}; }
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      svg { width: ${pixelSize * artworkScale}px; }
    </style>
    ${svg}
  `);
  await page.screenshot({ path: outputPath, omitBackground: !backgroundColor });
}

async function generateIcons(): Promise<void> {
  const targets = [...listIosTargets(), ...listAndroidTargets()];
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const target of targets) {
      await renderTarget(page, target);
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${targets.length} images.`);
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
