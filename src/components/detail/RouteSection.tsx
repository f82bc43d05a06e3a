import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { RouteOverlay } from '@/src/components/charts/RouteOverlay';
import { AppText } from '@/src/components/ui/AppText';
import { Surface } from '@/src/components/ui/Surface';
import { useServices } from '@/src/contexts/servicesContext';
import { useSettings } from '@/src/contexts/settingsContext';
import { projectRoute } from '@/src/features/charts/routeProjection';
import { useIsOnline } from '@/src/hooks/queries/connectivity';
import type { RouteShape } from '@/src/types/analysis';

import { useSectionWidth } from './useSectionWidth';

export const ROUTE_ASPECT_RATIO = 1.45;

export function RouteSection({ route }: { route: RouteShape }) {
  const { RouteMap, isAvailable } = useServices().maps;
  const { settings } = useSettings();
  const isOnline = useIsOnline();
  const width = useSectionWidth(0);
  const size = { width, height: Math.round(width / ROUTE_ASPECT_RATIO) };
  const isMapEnabled = isAvailable && settings.showMapBackgrounds;

  return (
    <Surface style={styles.section}>
      <View accessible role="img" aria-label="Route of the run" style={size}>
        {isMapEnabled && isOnline && <RouteMap route={route} size={size} />}
        {(!isMapEnabled || isOnline === false) && (
          <RouteOverlay route={projectRoute(route, size, spacing.xxl)} size={size} />
        )}
      </View>
      {isMapEnabled && isOnline === false && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.note}>
          Map not available offline
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  section: { padding: 0, overflow: 'hidden' },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, textAlign: 'center' },
});
