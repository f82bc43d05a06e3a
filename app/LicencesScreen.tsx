import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licences from '@/constants/licences.json';
import { colors, spacing } from '@/constants/theme';
import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { LicenceRow } from '@/src/components/settings/LicenceRow';
import { AppText } from '@/src/components/ui/AppText';
import { useDialog } from '@/src/contexts/dialogContext';

type LicencedPackage = (typeof licences.packages)[number];

export function LicencesScreen() {
  const showDialog = useDialog();
  const insets = useSafeAreaInsets();

  const showLicence = ({ name, paragraphIndexes }: LicencedPackage) =>
    showDialog({
      title: name,
      message: paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n'),
      actions: [],
      dismissLabel: 'Done',
    });

  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <LicenceRow name={item.name} licence={item.licence} onPress={() => showLicence(item)} />
        )}
        ListHeaderComponent={
          <AppText color={colors.textSecondary} style={styles.introduction}>
            Runprint is made with these open-source fonts and libraries.
          </AppText>
        }
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: spacing.lg } });
