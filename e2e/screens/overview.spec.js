import { test } from './support/fixtures';
import { findHeading, findRatingButton, scrollTo } from './support/locators';
import { createDemoCollection } from '../../dev/demoCollection';
import {
  findButton,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  rateShownCard,
} from '../support/actions';

test('the main screens after three months of study', async ({ page, captureState }) => {
  await openNewAccount(page, createDemoCollection);
  await captureState('home-not-started', findButton(page, 'Study all'));

  await pressButton(page, 'Study all');
  for (const rating of ['Good', 'Easy', 'Good', 'Hard']) await rateShownCard(page, rating);
  await captureState('study-front', findButton(page, 'Show answer'));

  await pressButton(page, 'Show answer');
  await captureState('study-back', findRatingButton(page));

  await pressButton(page, 'Close');
  await page.getByRole('group', { name: 'Done: 4' }).waitFor();
  await captureState('home', findText(page, 'Synced'));

  await pressButton(page, /^World capitals/);
  await findText(page, 'What is the capital of Canada?').waitFor();
  await captureState('deck', findHeading(page, 'World capitals'));

  await pressButton(page, 'Go back');
  await openTab(page, 'Progress');
  await captureState('progress', findHeading(page, 'Recall'));
  await captureState('progress-activity', await scrollTo(findHeading(page, 'Activity')));
  await captureState('progress-forecast', await scrollTo(findHeading(page, 'Next 7 days')));
});
