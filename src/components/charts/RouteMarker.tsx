import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

export const ROUTE_MARKER_SIZE = 24;

/** `label` is a route end, or a distance in whole kilometres or miles. */
type RouteMarkerProps = { label: 'start' | 'finish' | number };

/** The start is smaller than the finish, so that both show where a loop closes. */
export function RouteMarker({ label }: RouteMarkerProps) {
  return (
    // Android draws a map marker from its native view, which must not be flattened away.
    <View collapsable={false} style={styles.frame}>
      {label === 'start' && <View style={styles.start} />}
      {label === 'finish' && (
        <View style={styles.finish}>
          <View style={styles.darkSquare} />
          <View style={[styles.darkSquare, styles.bottomRight]} />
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
  finish: {
    width: 20,
    height: 20,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.text,
  },
  darkSquare: { width: 8, height: 8, backgroundColor: colors.background },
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
