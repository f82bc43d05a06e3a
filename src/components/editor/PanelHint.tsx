import { StyleSheet } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

export function PanelHint({ children }: { children: string }) {
  return (
    <AppText
      variant="caption"
      color={colors.textSecondary}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.hint}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1 } });
