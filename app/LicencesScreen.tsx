import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licences from '@/constants/licences.json';
import { colors, spacing } from '@/constants/theme';
import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { LicenceRow } from '@/src/components/settings/LicenceRow';
import { AppText } from '@/src/components/ui/AppText';

export function LicencesScreen() {
  const insets = useSafeAreaInsets();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <LicenceRow
            entry={item}
            isExpanded={item.name === expandedName}
            onToggle={() => setExpandedName(item.name === expandedName ? null : item.name)}
          />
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
