import { SneakerMoveIcon } from 'phosphor-react-native/src/icons/SneakerMove';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { Workout } from '@/src/types/workout';

const TILE_SIZE = 60;

export function RouteThumbnail({ workout }: { workout: Workout }) {
  return (
    <View style={styles.tile}>
      {workout && <SneakerMoveIcon size={26} color={colors.textSecondary} />}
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
