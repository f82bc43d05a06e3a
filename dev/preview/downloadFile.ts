import type { ExportedFile } from '@/src/types/services';

/** Stands in for saving and sharing. `uri` is a blob or data URL. */
export async function downloadFile({ uri, name }: ExportedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
