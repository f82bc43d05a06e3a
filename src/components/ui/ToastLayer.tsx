import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

const HEADER_CLEARANCE = sizes.touchTarget + spacing.xxl;

/**
 * Centres a toast below the header. Absolute positioning leaves the toast library's containers
 * without an area, so that they intercept no touch.
 */
export function ToastLayer({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.layer, { top: insets.top + HEADER_CLEARANCE, width }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
});
