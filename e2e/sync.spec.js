import {
  fillFields,
  findButton,
  findField,
  findText,
  openAccount,
  openNewAccount,
  openTab,
  pressButton,
  unlockApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { updateCard } from '../src/lib/cards/cards';
import { getDeck, updateDeck } from '../src/lib/cards/decks';
import { syncRows } from '../src/lib/sync/syncRows';
import { createTestCard, createTestDeck, TEST_IMAGE } from '../test-support/builders';
import {
  ACCOUNT_PASSWORD,
  createUnlockedDevice,
  getAccount,
  getStore,
} from '../test-support/devices';
import { listServerRows } from '../test-support/testServer';

/** Starts on Home, with an empty deck, and ends on that deck. */
async function addFirstCard(page) {
  await pressButton(page, /^Capitals,/);
  await pressButton(page, 'Add card');
  await fillFields(page, { Front: 'Capital of Peru', Back: 'Lima' });
  await pressButton(page, 'Save');
}

/** Adds a card, and revokes the page's session just before the card is pushed. */
async function addCardWithRevokedSession(page) {
  async function revokeSession(route) {
    const headers = { authorization: route.request().headers().authorization };
    await fetch(`${process.env.TEST_API_URL}/auth/signout`, { method: 'POST', headers });
    await route.continue();
  }
  await page.route('**/sync/push', revokeSession, { times: 1 });
  await addFirstCard(page);
  await expect(findText(page, "You've been signed out")).toBeVisible();
}

/** Opens the deck of a new account's only card. */
async function openDeckWithCard(page) {
  let card;
  const device = await openNewAccount(page, async (store) => {
    card = await createTestCard(store);
  });
  await pressButton(page, /^Capitals,/);
  await expect(findText(page, 'Capital of Peru')).toBeVisible();
  return { device, store: getStore(device), card };
}

test('a saved card reaches the server only as ciphertext', async ({ page }) => {
  const device = await openNewAccount(page, (store) => createTestDeck(store));

  await addFirstCard(page);
  await expect(findButton(page, 'Study')).toBeVisible();
  await pressButton(page, 'Go back');

  await expect(findButton(page, 'Capitals, 1 card, 0 due, 1 new')).toBeVisible();
  const listServerCards = async () => (await listServerRows(getAccount(device).id)).cards;
  await expect.poll(listServerCards).toHaveLength(1);
  const [{ front }] = await listServerCards();
  expect(front).not.toContain('Peru');
  expect(Buffer.from(front, 'base64').toString('latin1')).not.toContain('Peru');
});

test('a card created offline is usable and reaches a second device', async ({
  page,
  secondPage,
}) => {
  const device = await openNewAccount(page, (store) => createTestDeck(store));
  await page.context().setOffline(true);
  await addFirstCard(page);
  await pressButton(page, 'Study');
  await pressButton(page, 'Show answer');
  await expect(findText(page, 'Lima')).toBeVisible();

  await page.context().setOffline(false);
  await openAccount(secondPage, getAccount(device).email);

  await pressButton(secondPage, /^Capitals, 1 card/);
  await expect(findText(secondPage, 'Capital of Peru')).toBeVisible();
});

test('an open deck shows a card that another device adds', async ({ page }) => {
  const { device, store, card } = await openDeckWithCard(page);

  await createTestCard(store, { deckId: card.deckId, front: 'Capital of Chile' });
  await syncRows(device);

  await expect(findText(page, 'Capital of Chile')).toBeVisible();
});

test('a live update does not change the card being studied', async ({ page }) => {
  const { device, store, card } = await openDeckWithCard(page);
  await pressButton(page, 'Study');
  await expect(findButton(page, 'Show answer')).toBeVisible();
  // The page requests the new image only after it has stored the pulled edit.
  const imageRequest = page.waitForRequest('**/images/*');

  await updateCard(store, card, { front: 'Peru', back: 'Cusco', image: TEST_IMAGE });
  await syncRows(device);
  await imageRequest;
  await pressButton(page, 'Show answer');

  await expect(findText(page, 'Lima')).toBeVisible();
});

test('a live update does not change the form being edited', async ({ page }) => {
  const { device, store, card } = await openDeckWithCard(page);
  await findText(page, 'Capital of Peru').click();
  await fillFields(page, { Back: 'Lima, on the coast' });

  await updateCard(store, card, { front: 'Peru', back: 'Cusco' });
  await updateDeck(store, await getDeck(store, card.deckId), { name: 'Cities' });
  await syncRows(device);

  // The header shows the deck's name, so the update has reached this screen.
  await expect(findText(page, 'Cities')).toBeVisible();
  await expect(findField(page, 'Front')).toHaveValue('Capital of Peru');
  await expect(findField(page, 'Back')).toHaveValue('Lima, on the coast');
});

test('a revoked session leads to Sign in and keeps the unsynced card', async ({ page }) => {
  const device = await openNewAccount(page, (store) => createTestDeck(store));
  await addCardWithRevokedSession(page);

  await fillFields(page, { Password: ACCOUNT_PASSWORD });
  await pressButton(page, 'Sign in');
  await unlockApp(page);

  await expect(findText(page, 'Synced')).toBeVisible();
  expect((await listServerRows(getAccount(device).id)).cards).toHaveLength(1);
});

test('another account replaces the unsynced card only after a confirmation', async ({ page }) => {
  const otherAccount = getAccount(await createUnlockedDevice());
  await openNewAccount(page, (store) => createTestDeck(store));
  await addCardWithRevokedSession(page);

  await fillFields(page, { Email: otherAccount.email, Password: ACCOUNT_PASSWORD });
  await pressButton(page, 'Sign in');
  await expect(findText(page, /1 unsynced change will be lost/)).toBeVisible();
  await pressButton(page, 'Remove and continue');
  await unlockApp(page);

  await expect(findText(page, 'No decks yet')).toBeVisible();
  expect(await listServerRows(otherAccount.id)).toMatchObject({ decks: [], cards: [] });
});

test('signing out offline warns with a count and wipes the device', async ({ page }) => {
  const device = await openNewAccount(page, (store) => createTestDeck(store));
  await page.context().setOffline(true);
  await addFirstCard(page);
  await expect(findButton(page, 'Study')).toBeVisible();
  await pressButton(page, 'Go back');
  await openTab(page, 'Settings');

  await pressButton(page, /^Sign out/);
  await pressButton(page, 'Sign out');
  await expect(findText(page, /^1 unsynced change will be lost/)).toBeVisible();
  await pressButton(page, 'Sign out anyway');
  await expect(findButton(page, 'Create account')).toBeVisible();

  await page.context().setOffline(false);
  await openAccount(page, getAccount(device).email);
  await expect(findButton(page, /^Capitals, 0 cards/)).toBeVisible();
});
