import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { ProjectedRoute } from '@/src/features/charts/routeProjection';
import type { Size } from '@/src/types/geometry';

import { ROUTE_MARKER_SIZE, RouteMarker } from './RouteMarker';

export const ROUTE_STROKE_WIDTH = 3;

/** A projected route with its start, finish and distance markers, on a transparent background. */
export function RouteOverlay({ route, size }: { route: ProjectedRoute; size: Size }) {
  const markers = [
    ...route.markers,
    { ...route.finish, label: 'finish' as const },
    { ...route.start, label: 'start' as const },
  ];

  return (
    <View testID="route-overlay" style={size}>
      <Svg {...size}>
        <Path
          d={route.path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={ROUTE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {markers.map(({ x, y, label }) => (
        <View key={label} style={[styles.marker, { left: x, top: y }]}>
          <RouteMarker label={label} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', margin: -ROUTE_MARKER_SIZE / 2 },
});
