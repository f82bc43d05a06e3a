import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { colors, spacing } from '@/constants/theme';
import type { PdfViewerProps } from '@/src/types/reportServices';

export function NativePdfViewer({ uri, onError }: PdfViewerProps) {
  return (
    <PdfRendererView
      source={uri}
      distanceBetweenPages={spacing.md}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({ viewer: { backgroundColor: colors.background } });
