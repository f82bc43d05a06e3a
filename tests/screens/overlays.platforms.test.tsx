import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/src/components/ui/Button';
import { AppProviders } from '@/src/contexts/AppProviders';
import { useDialog } from '@/src/contexts/dialogContext';
import { ServicesContext } from '@/src/contexts/servicesContext';
import { useToast } from '@/src/hooks/useToast';
import { createTestServices } from '@/tests/support/createTestServices';

function OverlayControls({ onChoice }) {
  const showToast = useToast();
  const showDialog = useDialog();
  const dialog = { title: 'Delete?', actions: [{ value: 'delete', label: 'Delete' }] };
  return (
    <>
      <Button label="Show toast" onPress={() => showToast('Saved')} />
      <Button label="Show dialog" onPress={async () => onChoice(await showDialog(dialog))} />
    </>
  );
}

async function pressControl(name) {
  const onChoice = jest.fn();
  render(
    <ServicesContext value={createTestServices()}>
      <AppProviders>
        <OverlayControls onChoice={onChoice} />
      </AppProviders>
    </ServicesContext>,
  );
  fireEvent.press(await screen.findByRole('button', { name }));
  return onChoice;
}

test('a toast dismisses itself', async () => {
  await pressControl('Show toast');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();

  await waitFor(() => expect(screen.queryByText('Saved')).toBeNull());
});

test('a dialog resolves with the chosen action', async () => {
  const onChoice = await pressControl('Show dialog');

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(onChoice).toHaveBeenCalledWith('delete'));
});

test('a cancelled dialog resolves with null', async () => {
  const onChoice = await pressControl('Show dialog');

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(onChoice).toHaveBeenCalledWith(null));
});
