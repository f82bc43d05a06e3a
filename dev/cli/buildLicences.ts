import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sort } from 'd3-array';

import { dependencies } from '@/package.json';

// Writes the data of the Licences screen. Run it after a change of dependencies.
const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_ROOT, 'constants/licences.json');

const FONT_PACKAGES = {
  'Bebas Neue': '@expo-google-fonts/bebas-neue',
  Inter: '@expo-google-fonts/inter',
  'JetBrains Mono': '@expo-google-fonts/jetbrains-mono',
};

const PACKAGE_DIRECTORY_PATTERN =
  /node_modules\/(@[^/]+\/)?[^/]+(\/node_modules\/(@[^/]+\/)?[^/]+)*/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copyrightnotice)([-.].*)?$/i;

/** These packages declare no licence; their repository, gluestack/gluestack-ui, does. */
const GLUESTACK_SCOPE = '@gluestack-ui/';
const GLUESTACK_LICENCE = { license: 'MIT', author: 'GeekyAnts' };

type Notice = { name: string; licence: string; text: string };

const readText = (...segments: string[]) =>
  readFileSync(path.resolve(PROJECT_ROOT, ...segments), 'utf8');

/** The directories of the packages that have a module in the iOS or the Android bundle. */
function listBundledPackages(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'runprint-licences-'));
  const options = [
    '--source-maps',
    '--no-minify',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ];
  try {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
      cwd: PROJECT_ROOT,
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file): string[] => JSON.parse(readText(outputDirectory, file)).sources)
      .flatMap((modulePath) => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readPackageNotice(directory: string): Notice {
  const manifest = JSON.parse(readText(directory, 'package.json'));
  const { name, license, author } = manifest.name.startsWith(GLUESTACK_SCOPE)
    ? { ...manifest, ...GLUESTACK_LICENCE }
    : manifest;
  if (typeof license !== 'string') throw new Error(`${directory}/package.json has no "license"`);
  const texts = readdirSync(path.join(PROJECT_ROOT, directory))
    .filter((file) => LICENCE_FILE_PATTERN.test(file))
    .map((file) => readText(directory, file));
  const authorName = (author?.name ?? author ?? 'its authors').replace(/ [<(].*/, '');
  const declaration = `Published by ${authorName} under the ${license} licence. The package includes no licence text.`;
  return { name, licence: license, text: texts.join('\n\n') || declaration };
}

function readFontNotice([name, packageName]: [string, string]): Notice {
  return { name, licence: 'OFL-1.1', text: readText('node_modules', packageName, 'LICENSE_FONT') };
}

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^#+ |[-=]{4,}/gm, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function buildLicences(): void {
  // A direct dependency can ship native code without a bundled module.
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const packageNotices = [...new Set([...listBundledPackages(), ...directDirectories])].map(
    readPackageNotice,
  );
  const noticesByName = new Map(packageNotices.map((notice) => [notice.name, notice]));
  const notices = [
    ...Object.entries(FONT_PACKAGES).map(readFontNotice),
    ...sort(noticesByName.values(), ({ name }) => name.replace('@', '')),
  ];

  // Most licences differ only in their copyright line, so each paragraph is stored once.
  const paragraphs = [...new Set(notices.flatMap(({ text }) => splitParagraphs(text)))];
  const packages = notices.map(({ name, licence, text }) => ({
    name,
    licence,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  writeFileSync(OUTPUT_PATH, JSON.stringify({ packages, paragraphs }));
}

buildLicences();
