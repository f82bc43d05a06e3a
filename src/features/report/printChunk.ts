import type { ReportContext } from '@/src/types/report';

import { throwIfCancelled } from './cancellation';
import type { Markup } from './html/markup';
import { renderDocument } from './html/pages';
import { RETRY_RESOLUTION_SCALE } from './mapBackgrounds';

/** The pages of one print call. */
export type Chunk = {
  pages: Markup[];
  /** The scale of the maps in `pages`. */
  resolutionScale: number;
  /** Renders the same pages with maps of another resolution. */
  renderAgain: (resolutionScale: number) => Promise<Markup[]>;
};

/** A print that fails or times out has usually run out of memory, so the retry has smaller maps. */
export async function printChunk(
  { pages, resolutionScale, renderAgain }: Chunk,
  { printHtml, signal }: ReportContext,
): Promise<Uint8Array> {
  const printPages = (pagesToPrint: Markup[]) => {
    throwIfCancelled(signal);
    return printHtml(renderDocument(pagesToPrint));
  };

  try {
    return await printPages(pages);
  } catch {
    throwIfCancelled(signal);
    return printPages(await renderAgain(resolutionScale * RETRY_RESOLUTION_SCALE));
  }
}
