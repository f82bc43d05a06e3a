import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colors } from '@/constants/theme';
import { getChromiumLaunchOptions } from '@/dev/server/chromium';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
const IMAGE_SIZE_PX = 1024;

/** Android can mask an adaptive icon to a circle of 61 % of the image width. */
const SAFE_ZONE_SCALE = 0.62;

const IMAGES = [
  { fileName: 'icon.png', scale: 0.92, color: colors.accent, background: colors.background },
  { fileName: 'adaptive-icon.png', scale: SAFE_ZONE_SCALE, color: colors.accent },
  { fileName: 'adaptive-icon-monochrome.png', scale: SAFE_ZONE_SCALE, color: 'white' },
  { fileName: 'splash-icon.png', scale: 0.85, color: colors.accent },
];

/** Renders assets/mark.svg to the PNG files that app.config.ts names. */
async function renderIcons(): Promise<void> {
  const mark = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const viewport = { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX };
    const page = await browser.newPage({ viewport });
    for (const { fileName, scale, color, background = 'transparent' } of IMAGES) {
      await page.setContent(`<!DOCTYPE html>
        <style>
          body { margin: 0; background: ${background}; }
          svg { display: block; color: ${color}; scale: ${scale}; }
        </style>
        ${mark}`);
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
