import { createToastHook } from '@gluestack-ui/toast';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastLayer } from '@/src/components/ui/ToastLayer';
import { ToastMessage, type ToastTone } from '@/src/components/ui/ToastMessage';

const DURATIONS_MS: Record<ToastTone, number> = { success: 2000, info: 3500, error: 5000 };

// Without a presence wrapper, the library never dismisses a toast. `ToastMessage` animates itself.
const PassThrough = ({ children }: PropsWithChildren) => children;

const useGluestackToast = createToastHook(ToastLayer, PassThrough);

export function useToast() {
  const { show, closeAll } = useGluestackToast();

  return (message: string, tone: ToastTone = 'success') => {
    closeAll();
    AccessibilityInfo.announceForAccessibility(message);
    show({
      // The origin of `ToastLayer`.
      placement: 'top left',
      duration: DURATIONS_MS[tone],
      render: () => <ToastMessage message={message} tone={tone} />,
    });
  };
}
