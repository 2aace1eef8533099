import * as Haptics from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics');

test('an impact is light', async () => {
  await haptics.playImpact();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('a selection uses the selection feedback', async () => {
  await haptics.playSelection();

  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

test('a success uses the success notification', async () => {
  await haptics.playSuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
