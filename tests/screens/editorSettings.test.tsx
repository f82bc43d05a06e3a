import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import {
  openEditedCard,
  press,
  pressRun,
  queryBlock,
  waitForEditor,
  waitForList,
} from '@/tests/support/editorDriver';
import { selectSegment } from '@/tests/support/homeScreens';

const getRoutePath = () => within(queryBlock('Route')).UNSAFE_getAllByType(Path)[0].props.d;

/** Leaves the open card as a draft, calls `changeSetting` in Settings and continues the draft. */
async function reopenAfterSettings(changeSetting) {
  await press('Back');
  await press('Keep draft');
  await waitForList();
  await press('Settings');
  await changeSetting();
  await press('Back');
  await pressRun();
  await press('Continue draft');
  await waitForEditor();
}

test('a draft shows the unit that was chosen after it was stored', async () => {
  await openEditedCard();

  await reopenAfterSettings(() => selectSegment('Miles'));

  expect(queryBlock('Distance, 3.11 mi')).toBeOnTheScreen();
});

test("a draft's route follows the current setting for its start and end", async () => {
  const toggleRouteEnds = async () =>
    fireEvent.press(await screen.findByRole('switch', { name: 'Hide start and end on cards' }));
  await openEditedCard();
  const trimmedPath = getRoutePath();

  await reopenAfterSettings(toggleRouteEnds);

  expect(getRoutePath().length).toBeGreaterThan(trimmedPath.length);
});
