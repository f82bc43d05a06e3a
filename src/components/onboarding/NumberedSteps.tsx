import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

const BADGE_SIZE = 28;

export function NumberedSteps({ steps }: { steps: string[] }) {
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="captionStrong" color={colors.accent} allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, paddingTop: 3 },
});
