import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { SavePermission } from '@/src/types/cardServices';
import type { ExportedFile } from '@/src/types/services';

const IS_WRITE_ONLY = true;

/** From this API level on, an app adds images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

function needsSavePermission(): boolean {
  return Platform.OS !== 'android' || Platform.Version < SCOPED_STORAGE_API_LEVEL;
}

export async function getSavePermission(): Promise<SavePermission> {
  return needsSavePermission() ? (await getPermissionsAsync(IS_WRITE_ONLY)).status : 'granted';
}

export async function saveToLibrary({ uri }: ExportedFile): Promise<'saved' | 'denied'> {
  // `Asset.create` checks the permission but never prompts.
  if (needsSavePermission() && !(await requestPermissionsAsync(IS_WRITE_ONLY)).granted) {
    return 'denied';
  }
  await Asset.create(uri);
  return 'saved';
}
