import { createContext, useRef, useState, type PropsWithChildren } from 'react';

import { DialogSheet, type DialogOptions } from '@/src/components/ui/DialogSheet';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

/** Resolves with the `value` of the chosen action, or null when the dialog is dismissed. */
type ShowDialog = <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;

const DialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<DialogOptions<string> | null>(null);
  const resolveDialog = useRef<((value: string | null) => void) | null>(null);

  const showDialog: ShowDialog = (nextOptions) =>
    new Promise((resolve) => {
      resolveDialog.current?.(null);
      resolveDialog.current = (chosenValue) =>
        resolve(nextOptions.actions.find(({ value }) => value === chosenValue)?.value ?? null);
      setOptions(nextOptions);
    });

  const closeDialog = (value: string | null) => {
    resolveDialog.current?.(value);
    setOptions(null);
  };

  return (
    <DialogContext value={showDialog}>
      {children}
      {options && <DialogSheet {...options} onClose={closeDialog} />}
    </DialogContext>
  );
}

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
