import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readRunFile } from '@/dev/runFiles/readRunFile';

const RUN_FILE = {
  start: '2027-01-10T07:00:00Z',
  end: '2027-01-10T07:10:00Z',
  durationSec: 600,
  distanceM: 2000,
  energyKcal: null,
  avgHeartRate: null,
  isIndoor: true,
  pauses: [],
  route: [],
  heartRate: [],
  distance: [
    [280, 1000],
    [600, 2000],
  ],
  stages: [],
  dynamics: null,
};

const directory = mkdtempSync(path.join(tmpdir(), 'runprint-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeText(fileName, text) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

const writeRun = (fileName, changes) =>
  writeText(fileName, JSON.stringify({ ...RUN_FILE, ...changes }));

const runAnalyze = (...args) =>
  spawnSync('npm', ['run', '-s', 'analyze', '--', ...args], { encoding: 'utf8' });

describe('run files', () => {
  test('a byte order mark is ignored', () => {
    const filePath = writeText('bom.json', `\uFEFF${JSON.stringify(RUN_FILE)}`);
    expect(readRunFile(filePath).workout.distanceM).toBe(2000);
  });

  test.each(['2027-01-10 07:00:00Z', '2027-01-10T08:00:00+0100'])(
    'the time %s is read',
    (start) => {
      expect(readRunFile(writeRun('run.json', { start })).workout.start).toEqual(
        new Date(RUN_FILE.start),
      );
    },
  );

  test('`reference` is not read', () => {
    expect(readRunFile(writeRun('run.json', { reference: 'invalid' })).workout.id).toBe('run');
  });

  test.each([
    ['route[0][1]', { route: [[0, '51.5', 0, null, null]] }],
    ['durationSec', { durationSec: undefined }],
    ['distanceM', { distanceM: 1e12 }],
    ['start', { start: '10/01/2027' }],
    ['start', { start: '2027-01-10T07:00:00' }],
    ['start', { start: '2027-02-31T07:00:00Z' }],
    ['end', { end: '2027-01-09T07:00:00Z' }],
    ['stages[0][2]', { stages: [[0, 60, 'sprint']] }],
  ])('an invalid %s is named with its file', (field, changes) => {
    expect(() => readRunFile(writeRun('bad.json', changes))).toThrow(`bad.json: ${field}: `);
  });

  test('invalid JSON is reported with its file', () => {
    expect(() => readRunFile(writeText('cut.json', '{"start":'))).toThrow('cut.json: ');
  });
});

describe('npm run analyze', () => {
  test('prints one result per file, in the given unit', () => {
    const { stdout } = runAnalyze(
      '--unit',
      'mi',
      writeRun('first.json'),
      writeRun('second.json', { distance: [] }),
    );
    expect(JSON.parse(stdout)).toMatchObject([
      { splits: [{ distanceM: 1609.344 }, { index: 2 }], elevationGainM: null, stages: [] },
      { splits: [] },
    ]);
  });

  test('exits with code 1 and prints no result when a file is invalid', () => {
    const result = runAnalyze(writeRun('run.json'), writeRun('bad.json', { isIndoor: 'no' }));
    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('bad.json: isIndoor: '),
    });
  });
});
