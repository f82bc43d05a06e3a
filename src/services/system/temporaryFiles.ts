import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The other names are the cache subdirectories of expo-print and expo-image-manipulator. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'ImageManipulator'];

let exportCount = 0;

/**
 * Returns a path for a generated file, which is deleted at the next launch. Each call uses a new
 * directory, because a share recipient may still be reading an earlier file of the same name.
 */
export function createExportFile(fileName: string): File {
  exportCount += 1;
  const directory = new Directory(
    Paths.cache,
    EXPORT_DIRECTORY_NAME,
    `${Date.now()}-${exportCount}`,
  );
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
