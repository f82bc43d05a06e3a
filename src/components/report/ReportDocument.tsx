import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { ScrollingStatusMessage } from '@/src/components/ui/ScrollingStatusMessage';
import { useServices } from '@/src/contexts/servicesContext';
import type { ReportFile } from '@/src/hooks/queries/report';
import { formatCount } from '@/src/utils/formatMetrics';

import { ReportActions } from './ReportActions';

const NO_BREAK_SPACE = '\u00A0';

export function ReportDocument({ file, summary, pageCount }: ReportFile) {
  const { PdfViewer } = useServices().report;
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  useEffect(() => AccessibilityInfo.announceForAccessibility('Report ready'), []);

  return (
    <>
      <AppText variant="caption" color={colors.textSecondary} style={styles.summary}>
        {`${summary} · ${formatCount(pageCount, 'page').replace(' ', NO_BREAK_SPACE)}`}
      </AppText>
      {hasViewerFailed ? (
        <ScrollingStatusMessage
          icon={FilePdfIcon}
          title="Preview not available"
          message="Your report is ready. Share it or save it to open it in another app."
        />
      ) : (
        <View style={styles.viewer}>
          <PdfViewer uri={file.uri} onError={() => setHasViewerFailed(true)} />
        </View>
      )}
      <ReportActions file={file} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center', paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  viewer: { flex: 1, marginHorizontal: spacing.screen, overflow: 'hidden' },
});
