import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FolderSimpleIcon } from 'phosphor-react-native/src/icons/FolderSimple';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/src/components/layout/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { useReportActions } from '@/src/hooks/useReportActions';
import type { ExportedFile } from '@/src/types/services';

export function ReportActions({ file }: { file: ExportedFile }) {
  const { shareReport, saveReport } = useReportActions(file);

  return (
    <BottomBar style={styles.bar}>
      <Button
        label="Save to Files"
        variant="secondary"
        icon={FolderSimpleIcon}
        onPress={saveReport}
        style={styles.button}
      />
      <Button label="Share" icon={ExportIcon} onPress={shareReport} style={styles.button} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
