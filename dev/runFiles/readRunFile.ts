import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RunRecording } from '@/src/types/workout';

import { parseRunFile } from './parseRunFile';

/** Passes the file's JSON value to `parse`. Any error starts with `filePath`. */
export function readJsonFile<Result>(filePath: string, parse: (json: unknown) => Result): Result {
  try {
    return parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (cause) {
    throw new Error(`${filePath}: ${(cause as Error).message}`, { cause });
  }
}

/** The run's id is the file name without its extension. */
export function readRunFile(filePath: string): RunRecording {
  return readJsonFile(filePath, (json) => parseRunFile(json, path.parse(filePath).name));
}
