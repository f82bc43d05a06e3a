import { useNavigation } from '@react-navigation/native';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';
import type { RootNavigation } from '@/src/types/navigation';

export function WorkoutsTitleBar() {
  const navigation = useNavigation<RootNavigation>();

  return (
    <View style={styles.bar}>
      <AppText variant="title" role="heading">
        Workouts
      </AppText>
      <IconButton
        icon={GearSixIcon}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
