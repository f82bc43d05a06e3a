import { Directory, File } from 'expo-file-system';

import type { ExportedFile } from '@/src/types/services';

import { createExportFile } from '../system/temporaryFiles';

function hasErrorCode(error: unknown, pattern: RegExp): boolean {
  return error instanceof Error && 'code' in error && pattern.test(String(error.code));
}

/** A copy into a directory keeps the source's name, so another name needs a renamed source. */
async function copyWithName(file: ExportedFile, directory: Directory, name: string): Promise<void> {
  const source = new File(file.uri);
  if (name === file.name) return source.copy(directory);

  const renamedSource = createExportFile(name);
  try {
    await source.copy(renamedSource);
    await renamedSource.copy(directory);
  } finally {
    renamedSource.parentDirectory.delete();
  }
}

async function copyWithUniqueName(file: ExportedFile, directory: Directory): Promise<void> {
  const existingNames = new Set(directory.list().map(({ name }) => name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = copyNumber === 1 ? file.name : file.name.replace(/\.\w+$/, `-${copyNumber}$&`);
    if (existingNames.has(name)) continue;
    try {
      return await copyWithName(file, directory, name);
    } catch (error) {
      // Some Android document providers list ids instead of names, so only the copy finds a clash.
      if (!hasErrorCode(error, /ALREADY_EXISTS/)) throw error;
    }
  }
}

export async function saveToFiles(file: ExportedFile): Promise<'saved' | 'cancelled'> {
  try {
    await copyWithUniqueName(file, await Directory.pickDirectoryAsync());
    return 'saved';
  } catch (error) {
    // iOS rejects with ERR_FILE_PICKING_CANCELLED and Android with ERR_PICKER_CANCELLED.
    if (hasErrorCode(error, /CANCELLED/)) return 'cancelled';
    throw error;
  }
}
