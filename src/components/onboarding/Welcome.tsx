import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { IconTile } from '@/src/components/ui/IconTile';

import { OnboardingLayout } from './OnboardingLayout';
import { WelcomeHero } from './WelcomeHero';

const ACCESS_EXPLANATIONS = [
  {
    icon: HeartbeatIcon,
    title: 'Reads your runs',
    description: 'From your health data. It never changes them.',
  },
  {
    icon: ImageIcon,
    title: 'Only the photo you pick',
    description: 'The rest of your library stays private.',
  },
  {
    icon: LockSimpleIcon,
    title: 'Stays on your phone',
    description: 'No account, no uploads, no tracking.',
  },
];

type WelcomeProps = { isConnecting: boolean; onConnect: () => void };

export function Welcome({ isConnecting, onConnect }: WelcomeProps) {
  return (
    <OnboardingLayout
      actions={<Button label="Connect health data" isLoading={isConnecting} onPress={onConnect} />}
    >
      <WelcomeHero />
      <FadeInView index={1} accessible role="heading">
        <AppText variant="display">Your run.</AppText>
        <AppText variant="display" color={colors.accent}>
          Your photo.
        </AppText>
      </FadeInView>
      <View style={styles.explanations}>
        {ACCESS_EXPLANATIONS.map(({ icon, title, description }, index) => (
          <FadeInView key={title} index={index + 2} accessible style={styles.explanation}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {description}
              </AppText>
            </View>
          </FadeInView>
        ))}
      </View>
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  explanations: { gap: spacing.md },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
