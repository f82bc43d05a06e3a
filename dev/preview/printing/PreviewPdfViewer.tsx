import { range } from 'd3-array';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import type { PdfViewerProps } from '@/src/types/reportServices';

import { openPdf } from './openPdf';
import { PreviewPdfPage } from './PreviewPdfPage';

/** Draws the pages of the real PDF, only near the visible area. */
export function PreviewPdfViewer({ uri, onError }: PdfViewerProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const pendingPdf = openPdf(uri);
    pendingPdf.then(setPdf, () => reportError());
    return () => void pendingPdf.then((openedPdf) => openedPdf.destroy()).catch(() => undefined);
  }, [uri]);

  if (!pdf) return null;
  return (
    <FlatList
      data={range(1, pdf.numPages + 1)}
      keyExtractor={String}
      renderItem={({ item }) => <PreviewPdfPage pdf={pdf} pageNumber={item} />}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { gap: spacing.md, paddingBottom: spacing.md } });
