import { ImageBackground } from 'react-native';

import { RouteOverlay } from '@/src/components/charts/RouteOverlay';
import { getMapBounds, projectRouteInBounds } from '@/src/features/charts/routeProjection';
import type { RouteMapProps } from '@/src/types/mapServices';

import { DARK_PALETTE, drawBasemap } from './drawBasemap';

const PIXELS_PER_POINT = 3;

export function PreviewRouteMap({ route, size }: RouteMapProps) {
  const bounds = getMapBounds(route, size);
  const pixelSize = {
    width: size.width * PIXELS_PER_POINT,
    height: size.height * PIXELS_PER_POINT,
  };
  const uri = drawBasemap({ bounds, size: pixelSize }, DARK_PALETTE);

  return (
    <ImageBackground testID="platform-map" source={{ uri }} style={size}>
      <RouteOverlay route={projectRouteInBounds(route, bounds, size)} size={size} />
    </ImageBackground>
  );
}
