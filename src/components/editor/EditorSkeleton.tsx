import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { Skeleton } from '@/src/components/ui/Skeleton';

import { EditorDock } from './EditorDock';

export function EditorSkeleton() {
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label="Preparing your card"
      style={styles.container}
    >
      <Skeleton style={styles.card} />
      <EditorDock>
        <Skeleton style={styles.toolbar} />
      </EditorDock>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flex: 1, marginHorizontal: spacing.screen, marginBottom: spacing.md },
  toolbar: { height: sizes.touchTarget, margin: spacing.lg, marginBottom: spacing.sm },
});
