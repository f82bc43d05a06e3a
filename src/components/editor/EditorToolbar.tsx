import type { Icon } from 'phosphor-react-native';
import { AlignLeftIcon } from 'phosphor-react-native/src/icons/AlignLeft';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { EditorPanel } from '@/src/types/editor';

type EditorToolbarProps = {
  openPanel: EditorPanel | null;
  onChange: (panel: EditorPanel | null) => void;
};

const TOOLS: { panel: EditorPanel; label: string; ToolIcon: Icon }[] = [
  { panel: 'layout', label: 'Layout', ToolIcon: MagicWandIcon },
  { panel: 'align', label: 'Align', ToolIcon: AlignLeftIcon },
  { panel: 'style', label: 'Style', ToolIcon: PaletteIcon },
  { panel: 'blocks', label: 'Blocks', ToolIcon: EyeIcon },
  { panel: 'photo', label: 'Photo', ToolIcon: ImageIcon },
];

/** Pressing the open tool closes its panel. */
export function EditorToolbar({ openPanel, onChange }: EditorToolbarProps) {
  return (
    <View style={styles.toolbar}>
      {TOOLS.map(({ panel, label, ToolIcon }) => {
        const isOpen = panel === openPanel;
        const color = isOpen ? colors.accent : colors.textSecondary;
        return (
          <PressableScale
            key={panel}
            aria-label={label}
            aria-expanded={isOpen}
            onPress={() => onChange(isOpen ? null : panel)}
            style={styles.tool}
          >
            <ToolIcon size={sizes.icon} color={color} weight="bold" />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 12 },
});
