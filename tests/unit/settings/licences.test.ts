import licences from '@/constants/licences.json';
import { dependencies } from '@/package.json';

test('every dependency is listed (npm run build:licences updates the list)', () => {
  const listedNames = new Set(licences.packages.map(({ name }) => name));

  expect(Object.keys(dependencies).filter((name) => !listedNames.has(name))).toEqual([]);
});

test.each(['Bebas Neue', 'Inter', 'JetBrains Mono'])('%s has its font licence text', (fontName) => {
  const { paragraphIndexes } = licences.packages.find(({ name }) => name === fontName);

  expect(paragraphIndexes.map((index) => licences.paragraphs[index]).join()).toMatch(
    /^Copyright.*SIL Open Font License/,
  );
});
