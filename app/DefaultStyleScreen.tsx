import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useState } from 'react';

import { BlockStyleControls } from '@/src/components/editor/BlockStyleControls';
import { BottomBar } from '@/src/components/layout/BottomBar';
import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { StylePreview } from '@/src/components/settings/StylePreview';
import { IconButton } from '@/src/components/ui/IconButton';
import { useSettings } from '@/src/contexts/settingsContext';
import { DEFAULT_BLOCK_STYLE } from '@/src/features/settings/settingsRecord';
import type { BlockStyle } from '@/src/types/settings';

export function DefaultStyleScreen() {
  const { settings, updateSettings } = useSettings();
  // Follows a drag, whose intermediate values are not stored.
  const [shownStyle, setShownStyle] = useState(settings.defaultStyle);

  const previewStyle = (changes: Partial<BlockStyle>) =>
    setShownStyle((current) => ({ ...current, ...changes }));

  const storeStyle = (changes: Partial<BlockStyle>) => {
    previewStyle(changes);
    updateSettings({ defaultStyle: { ...shownStyle, ...changes } });
  };

  return (
    <Screen>
      <ScreenHeader
        title="Default card style"
        action={
          <IconButton
            icon={ArrowCounterClockwiseIcon}
            label="Reset style"
            onPress={() => storeStyle(DEFAULT_BLOCK_STYLE)}
          />
        }
      />
      <StylePreview blockStyle={shownStyle} />
      <BottomBar>
        <BlockStyleControls style={shownStyle} onPreview={previewStyle} onChange={storeStyle} />
      </BottomBar>
    </Screen>
  );
}
