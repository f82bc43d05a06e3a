import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '@/src/hooks/queries/createQueryClient';
import { useAppStateFocus } from '@/src/hooks/useAppStateFocus';

import { DialogProvider } from './dialogContext';
import { SettingsProvider } from './settingsContext';

export function AppProviders({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  useAppStateFocus();
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <OverlayProvider>
        <ToastProvider>
          <SettingsProvider>
            <DialogProvider>{children}</DialogProvider>
          </SettingsProvider>
        </ToastProvider>
      </OverlayProvider>
    </QueryClientProvider>
  );
}
