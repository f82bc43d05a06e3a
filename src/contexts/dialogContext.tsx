import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

import { DialogSheet, type DialogOptions } from '@/src/components/ui/DialogSheet';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

/** Resolves with the `value` of the chosen action, or null when the dialog is dismissed. */
type ShowDialog = <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;

type OpenDialog = {
  /** Identifies the component that opened the dialog. */
  ownerId: string;
  options: DialogOptions<string>;
  resolve: (value: string | null) => void;
};

const DialogContext = createContext<Dispatch<SetStateAction<OpenDialog | null>> | null>(null);

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  // A dialog that is replaced or removed without a choice counts as dismissed.
  useEffect(() => () => dialog?.resolve(null), [dialog]);

  const closeDialog = (value: string | null) => {
    dialog?.resolve(value);
    setDialog(null);
  };

  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog && <DialogSheet {...dialog.options} onClose={closeDialog} />}
    </DialogContext>
  );
}

/** A dialog closes when the calling component unmounts, as after health access is revoked. */
export function useDialog(): ShowDialog {
  const setDialog = useRequiredContext(DialogContext, 'DialogContext');
  const ownerId = useId();

  useEffect(
    () => () => setDialog((dialog) => (dialog?.ownerId === ownerId ? null : dialog)),
    [ownerId, setDialog],
  );

  return async (options) => {
    const chosenValue = await new Promise<string | null>((resolve) =>
      setDialog({ ownerId, options, resolve }),
    );
    return options.actions.find(({ value }) => value === chosenValue)?.value ?? null;
  };
}
