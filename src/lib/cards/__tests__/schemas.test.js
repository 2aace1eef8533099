import { generationSchema } from '../drafts';
import { cardSchema, deckSchema, settingsSchema } from '../schemas';

function isValid(schema, value) {
  return schema.safeParse(value).success;
}

describe.each([
  { field: 'front', schema: cardSchema, min: 1, max: 2000 },
  { field: 'back', schema: cardSchema, min: 1, max: 2000 },
  { field: 'notes', schema: cardSchema, min: 0, max: 4000 },
  { field: 'name', schema: deckSchema, min: 1, max: 100 },
  { field: 'description', schema: deckSchema, min: 0, max: 500 },
  { field: 'topic', schema: generationSchema, min: 10, max: 500 },
])('$field', ({ field, schema, min, max }) => {
  test.each([min, max])('accepts %d characters of two code units each', (length) => {
    expect(isValid(schema.shape[field], '🦙'.repeat(length))).toBe(true);
  });

  test(`rejects ${max + 1} characters`, () => {
    expect(isValid(schema.shape[field], 'x'.repeat(max + 1))).toBe(false);
  });
});

test.each([
  ['front', ' \n', cardSchema],
  ['back', ' \n', cardSchema],
  ['name', ' \n', deckSchema],
  ['topic', ' 123456789 ', generationSchema],
])('%s rejects %j as too short', (field, value, schema) => {
  expect(isValid(schema.shape[field], value)).toBe(false);
});

describe.each([
  { field: 'newPerDay', schema: settingsSchema, valid: [0, 200], invalid: [-1, 1.5, 201] },
  { field: 'targetRetention', schema: settingsSchema, valid: [0.7, 0.97], invalid: [0.69, 0.98] },
  { field: 'reminderTime', schema: settingsSchema, valid: ['00:00', '23:59'], invalid: ['24:00'] },
  { field: 'count', schema: generationSchema, valid: [5, 50], invalid: [4, 51] },
])('$field', ({ field, schema, valid, invalid }) => {
  test.each(valid)('accepts %s', (value) => {
    expect(isValid(schema.shape[field], value)).toBe(true);
  });

  test.each(invalid)('rejects %s', (value) => {
    expect(isValid(schema.shape[field], value)).toBe(false);
  });
});

test('an unknown deck icon becomes the default', () => {
  expect(deckSchema.parse({ name: 'Capitals', icon: 'unicorn' }).icon).toBe('layers');
});
