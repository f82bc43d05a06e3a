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
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run -s report -- --output <file.pdf> <run.json>...';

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
  const { values, positionals: filePaths } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  const { output: outputPath } = values;
  if (!outputPath || filePaths.length === 0) throw new Error(USAGE);
  const runs = filePaths.map(readRun);
  const printer = await launchChromiumPrinter();
  try {
    const pdf = await printRuns(runs, createReportContext(runs, printer.printHtml));
    await writeFile(outputPath, pdf.bytes);
    console.log(`${outputPath}: runCount=${runs.length}, pageCount=${pdf.pageCount}`);
  } finally {
    await printer.close();
  }
}

void runCommand(writeReport);
