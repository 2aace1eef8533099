import { createCard } from '../../../src/lib/cards/cards';
import { createDeck } from '../../../src/lib/cards/decks';
import { MAX_CARD_SIDE_LENGTH } from '../../../src/lib/cards/schemas';

export const LONG_DECK_NAME =
  'Languages of the world: scripts, greetings, proverbs and passages to learn by heart before departure';

export const LONG_TEXT = ''.padEnd(
  MAX_CARD_SIDE_LENGTH,
  'All human beings are born free and equal in dignity and rights. They are endowed with reason and conscience. ',
);

export const UNUSUAL_CARDS = {
  long: { front: LONG_TEXT, back: LONG_TEXT, notes: 'Article 1, adopted in 1948.' },
  cjk: {
    front: '七転び八起き',
    back: '何度失敗しても、あきらめずに立ち上がること',
    notes: '中文：百折不挠',
  },
  'right-to-left': {
    front: 'ما هي عاصمة المغرب؟',
    back: 'الرباط',
    notes: 'تقع على ساحل المحيط الأطلسي.',
  },
  emoji: { front: '🌧️🐈🐕', back: "It's raining cats and dogs ☔" },
  'long-word': {
    front: 'Donaudampfschifffahrtsgesellschaftskapitän',
    back: 'Danube steamship company captain',
  },
};

export function createUnusualDeck(store) {
  const description = 'Collected on trains, in cafés and from the backs of postcards.';
  return createDeck(
    store,
    { name: LONG_DECK_NAME, description, icon: 'globe' },
    Object.values(UNUSUAL_CARDS),
  );
}

/** Returns a JPEG of a mountain at sunrise, as base64. */
export function drawMountain(page) {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 600 });
    const context = canvas.getContext('2d');
    const sky = context.createLinearGradient(0, 0, 0, 520);
    sky.addColorStop(0, '#5670C4');
    sky.addColorStop(1, '#FFC9A3');
    const shapes = [
      [sky, 'M0 0H900V600H0Z'],
      ['#FFF1D6', 'M620 210a70 70 0 1 0 140 0a70 70 0 1 0-140 0'],
      ['#34447F', 'M0 540Q260 420 395 170H485Q630 420 900 530V600H0Z'],
      [
        '#F7F8FF',
        'M395 170H485Q520 230 562 280L515 262 490 305 445 265 400 310 378 265 326 282Q364 228 395 170',
      ],
      ['#1B2650', 'M0 500Q200 470 420 545T900 500V600H0Z'],
    ];
    for (const [fillStyle, path] of shapes) {
      context.fillStyle = fillStyle;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
}

/** Adds the deck "Mountains", whose only card has the JPEG `base64`. */
export async function createMountainDeck(store, base64) {
  const deckId = await createDeck(store, { name: 'Mountains', icon: 'map' });
  await createCard(store, deckId, {
    front: 'Highest mountain in Japan',
    back: 'Mount Fuji',
    notes: '3,776 m. It last erupted in 1707.',
    image: { base64 },
  });
}
