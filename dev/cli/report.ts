import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { sort } from 'd3-array';

import { toFakeRun, type FakeRun } from '@/dev/healthFake';
import { readRunFile } from '@/dev/runFiles/readRunFile';
import { launchChromiumPrinter } from '@/dev/server/chromiumPrinter';
import { getDayRange } from '@/src/features/periods/periodRange';
import { printPeriodReport } from '@/src/features/report/printPeriodReport';
import { printRunReport } from '@/src/features/report/printRunReport';
import type { ReportContext, ReportPdf } from '@/src/types/report';

import { createReportContext } from './createReportContext';

const USAGE = 'Usage: npm run -s report -- --output <file.pdf> [--unit km|mi] <run.json>...';

function parseArguments() {
  const { values, positionals: filePaths } = parseArgs({
    options: { output: { type: 'string' }, unit: { type: 'string', default: 'km' } },
    allowPositionals: true,
  });
  const { output: outputPath, unit } = values;
  if (!outputPath || filePaths.length === 0) throw new Error(USAGE);
  if (unit !== 'km' && unit !== 'mi') throw new Error(`--unit must be km or mi, got "${unit}"`);
  return { outputPath, unit, filePaths } as const;
}

/** The path is the id, because files in different directories can have the same name. */
function readRun(filePath: string): FakeRun {
  const recording = readRunFile(filePath);
  return toFakeRun({ ...recording, workout: { ...recording.workout, id: filePath } });
}

function printRuns(runs: FakeRun[], context: ReportContext): Promise<ReportPdf> {
  const workouts = sort(
    runs.map(({ workout }) => workout),
    ({ start }) => -start.getTime(),
  );
  const [newest] = workouts;
  if (workouts.length === 1) return printRunReport(newest.id, context);
  const range = getDayRange(workouts[workouts.length - 1].start, newest.start);
  return printPeriodReport(workouts, range, context);
}

async function writeReport(): Promise<void> {
  const { outputPath, unit, filePaths } = parseArguments();
  const runs = filePaths.map(readRun);
  const printer = await launchChromiumPrinter();
  try {
    const context = createReportContext(runs, printer.printHtml);
    const pdf = await printRuns(runs, { ...context, settings: { ...context.settings, unit } });
    await writeFile(outputPath, pdf.bytes);
    console.log(`${outputPath}: runCount=${runs.length}, pageCount=${pdf.pageCount}`);
  } finally {
    await printer.close();
  }
}

writeReport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
