import { useRef } from 'react';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { colors } from '@/constants/theme';
import { RouteMarker } from '@/src/components/charts/RouteMarker';
import { ROUTE_STROKE_WIDTH } from '@/src/components/charts/RouteOverlay';
import { getMapBounds, projectRouteInBounds } from '@/src/features/charts/routeProjection';
import { toLatLng, toMapRegion } from '@/src/features/maps/mapRegion';
import type { RouteMapProps } from '@/src/types/mapServices';

import { STATIC_MAP_PROPS } from './staticMapProps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function PlatformRouteMap({ route, size }: RouteMapProps) {
  const mapRef = useRef<MapView>(null);
  const bounds = getMapBounds(route, size);
  const region = toMapRegion(bounds);
  const visibleLabels = projectRouteInBounds(route, bounds, size).markers.map(({ label }) => label);
  const vertices = route.segments.flat();
  const markers = [
    ...route.markers.filter(({ label }) => visibleLabels.includes(label)),
    { ...vertices[vertices.length - 1], label: 'finish' as const },
    { ...vertices[0], label: 'start' as const },
  ];

  return (
    <MapView
      {...STATIC_MAP_PROPS}
      ref={mapRef}
      style={size}
      userInterfaceStyle="dark"
      initialRegion={region}
      // Google Maps shows zoom level 10 instead of `initialRegion` if it is ready before layout.
      onMapReady={() => mapRef.current?.setRegion(region)}
    >
      {route.segments.map((segment, index) => (
        <Polyline
          key={index}
          coordinates={segment.map(toLatLng)}
          strokeColor={colors.accent}
          strokeWidth={ROUTE_STROKE_WIDTH}
        />
      ))}
      {markers.map((marker, index) => (
        <Marker
          key={marker.label}
          coordinate={toLatLng(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
        >
          <RouteMarker label={marker.label} />
        </Marker>
      ))}
    </MapView>
  );
}
