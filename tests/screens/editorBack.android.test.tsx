import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { dragBlock, openEditor, waitForList } from '@/tests/support/editorDriver';

const pressSystemBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('the system back action asks about unsaved changes', async () => {
  await openEditor();
  await dragBlock('Distance', [0, -900]);

  await pressSystemBack();

  expect(await screen.findByText('Keep your changes?')).toBeOnTheScreen();
});

test('the system back action closes an untouched card', async () => {
  await openEditor();

  await pressSystemBack();

  await waitForList();
  expect(screen.queryByText('Keep your changes?')).toBeNull();
});
