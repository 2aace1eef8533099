import { screen } from '@testing-library/react-native';

import { createTestCard } from '../../test-support/builders';
import { pressButton, renderUnlockedApp } from '../../test-support/screens';

test('rating the last card shows the summary', async () => {
  await renderUnlockedApp((store) => createTestCard(store));
  await pressButton(/^Capitals/);
  await screen.findByText('Capital of Peru');
  await pressButton('Study');
  await pressButton('Show answer');

  await pressButton(/^Easy/);

  expect(await screen.findByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
});
