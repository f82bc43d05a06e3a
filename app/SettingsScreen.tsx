import { AboutSettings } from '@/src/components/settings/AboutSettings';
import { CardSettings } from '@/src/components/settings/CardSettings';
import { GeneralSettings } from '@/src/components/settings/GeneralSettings';
import { PermissionSettings } from '@/src/components/settings/PermissionSettings';
import { RoutePrivacySettings } from '@/src/components/settings/RoutePrivacySettings';
import { ScrollingPage } from '@/src/components/settings/ScrollingPage';

export function SettingsScreen() {
  return (
    <ScrollingPage title="Settings">
      <GeneralSettings />
      <CardSettings />
      <RoutePrivacySettings />
      <PermissionSettings />
      <AboutSettings />
    </ScrollingPage>
  );
}
