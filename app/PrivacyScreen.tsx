import { StyleSheet, View } from 'react-native';

import privacyStatement from '@/constants/privacyStatement.json';
import { colors, spacing } from '@/constants/theme';
import { ScrollingPage } from '@/src/components/settings/ScrollingPage';
import { AppText } from '@/src/components/ui/AppText';

export function PrivacyScreen() {
  return (
    <ScrollingPage title="Privacy">
      {privacyStatement.map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <AppText variant="heading" role="heading" color={colors.accent}>
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </View>
      ))}
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
