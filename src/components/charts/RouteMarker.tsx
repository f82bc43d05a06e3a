import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

export const ROUTE_MARKER_SIZE = 44;

/** `label` is a route end, or a distance in whole kilometres or miles. */
type RouteMarkerProps = { label: 'start' | 'finish' | number };

/** Centred on its position. The finish stands above it, so the start shows where a loop closes. */
export function RouteMarker({ label }: RouteMarkerProps) {
  return (
    // Android draws a map marker from its native view, which must not be flattened away.
    <View collapsable={false} style={styles.frame}>
      {label === 'start' && <View style={styles.start} />}
      {label === 'finish' && (
        <View style={styles.finish}>
          <View style={styles.chequer}>
            <View style={styles.darkSquare} />
            <View style={[styles.darkSquare, styles.bottomRight]} />
          </View>
          <View style={styles.stem} />
        </View>
      )}
      {typeof label === 'number' && (
        <View style={styles.distance}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1} style={styles.number}>
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: ROUTE_MARKER_SIZE,
    height: ROUTE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: {
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.text,
  },
  finish: { alignItems: 'center', marginBottom: ROUTE_MARKER_SIZE / 2 },
  stem: { width: 2, height: 6, backgroundColor: colors.text },
  chequer: {
    width: 16,
    height: 16,
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.text,
  },
  darkSquare: { width: 6, height: 6, backgroundColor: colors.background },
  bottomRight: { alignSelf: 'flex-end' },
  distance: {
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  number: { fontSize: 9, lineHeight: 12 },
});
