import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RunRecording } from '@/src/types/workout';

import { parseRunFile } from './parseRunFile';

export function readRunFile(filePath: string): RunRecording {
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  return parseRunFile(json, path.parse(filePath).name);
}
