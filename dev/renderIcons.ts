// Renders the SVG files in assets/source to the PNG files in assets.
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { getLaunchOptions } from './browser/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');
/** Chromium blocks <use> across file: URLs, so requests to this origin are answered from disk. */
const SOURCE_ORIGIN = 'http://localhost';

interface ImageSpec {
  name: string;
  sizePixels: number;
  hasAlpha: boolean;
}

const IMAGES: ImageSpec[] = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePixels: 1024, hasAlpha: false },
  { name: 'android-icon-background', sizePixels: 1024, hasAlpha: false },
  { name: 'android-icon-foreground', sizePixels: 1024, hasAlpha: true },
  { name: 'android-icon-monochrome', sizePixels: 1024, hasAlpha: true },
  { name: 'splash-light', sizePixels: 1024, hasAlpha: true },
  { name: 'splash-dark', sizePixels: 1024, hasAlpha: true },
  { name: 'favicon', sizePixels: 48, hasAlpha: true },
];

async function renderImage(page: Page, { name, sizePixels, hasAlpha }: ImageSpec): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.goto(`${SOURCE_ORIGIN}/${name}.svg`, { waitUntil: 'networkidle' });
  await page.screenshot({ path: outputPath, omitBackground: hasAlpha });
  console.log(path.relative(process.cwd(), outputPath));
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.route(`${SOURCE_ORIGIN}/*.svg`, (route) =>
      route.fulfill({ path: path.join(SOURCE_DIRECTORY, path.basename(route.request().url())) }),
    );
    for (const image of IMAGES) await renderImage(page, image);
  } finally {
    await browser.close();
  }
}

void renderIcons();
