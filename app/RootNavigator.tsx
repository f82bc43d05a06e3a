import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { LaunchProgress } from '@/src/components/layout/LaunchProgress';
import { useServices } from '@/src/contexts/servicesContext';
import { canReadRuns, useHealthAccess } from '@/src/hooks/queries/healthAccess';
import type { RootStackParams } from '@/src/types/navigation';

import { CardEditorScreen } from './CardEditorScreen';
import { DefaultStyleScreen } from './DefaultStyleScreen';
import { LicencesScreen } from './LicencesScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ReportPreviewScreen } from './ReportPreviewScreen';
import { SettingsScreen } from './SettingsScreen';
import { WorkoutDetailScreen } from './WorkoutDetailScreen';
import { WorkoutsScreen } from './WorkoutsScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function RootNavigator() {
  const { system } = useServices();
  const { data: access, isFetched } = useHealthAccess();
  const isMotionReduced = useReducedMotion();
  const hasAccess = canReadRuns(access);
  if (!isFetched) return <LaunchProgress />;

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={system.hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // A back swipe from anywhere, the iOS 26 default, competes with sliders, charts and blocks.
          fullScreenGestureEnabled: false,
        }}
      >
        {hasAccess ? (
          <>
            <Stack.Screen name="Workouts" component={WorkoutsScreen} />
            <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
            <Stack.Screen name="CardEditor" component={CardEditorScreen} />
            <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DefaultStyle" component={DefaultStyleScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={String(hasAccess)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
