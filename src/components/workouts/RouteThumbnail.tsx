import { SneakerMoveIcon } from 'phosphor-react-native/src/icons/SneakerMove';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import { RouteLine } from '@/src/components/charts/RouteLine';
import { useRouteThumbnail } from '@/src/hooks/queries/routeThumbnail';
import type { Workout } from '@/src/types/workout';

type RouteThumbnailProps = { workout: Workout; isVisible: boolean };

const TILE_SIZE = 60;
const ROUTE_SIZE = { width: 48, height: 48 };

export function RouteThumbnail({ workout, isVisible }: RouteThumbnailProps) {
  const { data: route, isPending } = useRouteThumbnail(workout, isVisible);
  const isLoading = workout.hasRoute && isPending;

  return (
    <View style={styles.tile}>
      {route && (
        <View testID="route-thumbnail">
          <RouteLine route={route} size={ROUTE_SIZE} color={colors.accent} strokeWidth={1.75} />
        </View>
      )}
      {!route && !isLoading && <SneakerMoveIcon size={26} color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
});
