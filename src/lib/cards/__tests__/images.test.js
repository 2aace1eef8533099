import { buildImage, createTestCard, createTestDeck } from '../../../../test-support/builders';
import { createTestStore } from '../../../../test-support/devices';
import { DecryptionError } from '../../crypto/cipher';
import { getCard, listCards, updateCard } from '../cards';
import { readImage } from '../images';
import { MAX_IMAGE_BYTES } from '../schemas';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function replaceImage(card, image) {
  return updateCard(store, card, { front: card.front, back: card.back, image });
}

test('an image of the maximum size is read back unchanged', async () => {
  const image = buildImage(MAX_IMAGE_BYTES);

  const card = await createTestCard(store, { image });

  expect(await readImage(store, card.imageId)).toBe(image.base64);
});

test('an image over the maximum size is rejected', async () => {
  const image = buildImage(MAX_IMAGE_BYTES + 1);

  await expect(createTestCard(store, { image })).rejects.toThrow(RangeError);
});

test('an edit keeps the existing image', async () => {
  const card = await createTestCard(store, { image: buildImage(10) });

  await replaceImage(card, { id: card.imageId });

  expect((await getCard(store, card.id)).imageId).toBe(card.imageId);
});

test('a replacement image gets a new id', async () => {
  const card = await createTestCard(store, { image: buildImage(10) });

  await replaceImage(card, buildImage(20));

  const { imageId } = await getCard(store, card.id);
  expect(imageId).not.toBe(card.imageId);
  expect(await readImage(store, imageId)).toBe(buildImage(20).base64);
});

test('an edit can remove the image', async () => {
  const card = await createTestCard(store, { image: buildImage(10) });

  await replaceImage(card, null);

  expect((await getCard(store, card.id)).imageId).toBeNull();
});

test('readImage returns null for an image that is not downloaded', async () => {
  expect(await readImage(store, store.crypto.generateUuid())).toBeNull();
});

test("readImage rejects another image's file", async () => {
  const card = await createTestCard(store, { image: buildImage(10) });
  const otherCard = await createTestCard(store, { image: buildImage(20) });

  await store.fileStore.writeImage(
    card.imageId,
    await store.fileStore.readImage(otherCard.imageId),
  );

  await expect(readImage(store, card.imageId)).rejects.toThrow(DecryptionError);
});

test('a card is not saved if its image file cannot be written', async () => {
  const deckId = await createTestDeck(store);
  jest.spyOn(store.fileStore, 'writeImage').mockRejectedValue(new Error('ENOSPC'));

  await expect(createTestCard(store, { deckId, image: buildImage(10) })).rejects.toThrow('ENOSPC');

  expect(await listCards(store, deckId)).toEqual([]);
});
