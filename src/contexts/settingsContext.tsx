import { useQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createContext, useState, type PropsWithChildren } from 'react';

import {
  createDefaultSettings,
  loadSettings,
  saveSettings,
} from '@/src/features/settings/settingsRecord';
import { NewerRecordError } from '@/src/features/storage/recordStore';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { useToast } from '@/src/hooks/useToast';
import type { LocalePreferences, Settings } from '@/src/types/settings';

import { useServices } from './servicesContext';

type SettingsContextValue = {
  settings: Settings;
  locale: LocalePreferences;
  /** Applies at once. A failed write is reported in a toast. */
  updateSettings: (changes: Partial<Settings>) => void;
};

const SETTINGS_QUERY_KEY = ['settings'];

const SettingsContext = createContext<SettingsContextValue | null>(null);

function describeSaveError(error: unknown): string {
  return error instanceof NewerRecordError
    ? 'Your settings come from a newer Runprint. Update the app to keep this change.'
    : 'This change could not be stored. Free up some space to keep it after a restart.';
}

export function SettingsProvider({ children }: PropsWithChildren) {
  const { storage, system } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [enqueueWrite] = useState(() => pLimit(1));

  // Read again on each return to the foreground, because the system settings may have changed.
  const { data: locale } = useQuery({
    queryKey: ['locale'],
    queryFn: () => system.getLocalePreferences(),
    initialData: () => system.getLocalePreferences(),
    refetchOnWindowFocus: 'always',
  });
  const { data: settings } = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => loadSettings(storage, createDefaultSettings(locale.initialUnit)),
    staleTime: Infinity,
    throwOnError: true,
  });
  if (!settings) return null;

  const updateSettings = (changes: Partial<Settings>) => {
    const updated = {
      ...settings,
      ...queryClient.getQueryData<Settings>(SETTINGS_QUERY_KEY),
      ...changes,
    };
    queryClient.setQueryData(SETTINGS_QUERY_KEY, updated);
    enqueueWrite(() => saveSettings(storage, updated)).catch((error: unknown) =>
      showToast(describeSaveError(error), 'error'),
    );
  };

  return <SettingsContext value={{ settings, locale, updateSettings }}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
