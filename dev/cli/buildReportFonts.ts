import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'd3-array';
import subsetFont from 'subset-font';

// Every printed chunk embeds its fonts. The complete files would add 1.1 MB of base64 to each.
const OUTPUT_PATH = path.resolve(__dirname, '../../src/features/report/html/fontSubsets.json');

const ASCII = String.fromCodePoint(...range(0x20, 0x7f)) + '\u00A0·×–−’…';
const LATIN_1 = String.fromCodePoint(...range(0xa0, 0x100));

/** Source names are the only outside text, and they are set in `body`. */
const FONT_SOURCES = {
  heading: ['bebas-neue/400Regular/BebasNeue_400Regular.ttf', ASCII],
  body: ['inter/400Regular/Inter_400Regular.ttf', ASCII + LATIN_1],
  bodyStrong: ['inter/600SemiBold/Inter_600SemiBold.ttf', ASCII],
  mono: ['jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf', ASCII],
};

// Ligatures and alternate glyphs would make copied text differ from the printed text.
const SUBSET_OPTIONS = { targetFormat: 'woff2', keepFeatures: ['kern'], noHinting: true } as const;

async function buildReportFonts(): Promise<void> {
  const subsets: Record<string, string> = {};
  for (const [role, [fontPath, characters]] of Object.entries(FONT_SOURCES)) {
    const font = await readFile(require.resolve(`@expo-google-fonts/${fontPath}`));
    subsets[role] = (await subsetFont(font, characters, SUBSET_OPTIONS)).toString('base64');
  }
  await writeFile(OUTPUT_PATH, `${JSON.stringify(subsets, null, 2)}\n`);
}

void buildReportFonts();
