import { z } from 'zod';

import { nodeCrypto } from '../../../../test-support/node/crypto';
import { generateRowId } from '../rowIds';

const TIME = Date.UTC(2027, 0, 8);

test('a row id is a version 7 UUID', () => {
  expect(z.uuidv7().safeParse(generateRowId(nodeCrypto, TIME)).success).toBe(true);
});

test('row ids sort by time', () => {
  const ids = [0, TIME, TIME + 1, TIME * 2].map((time) => generateRowId(nodeCrypto, time));

  expect([...ids].sort()).toEqual(ids);
});

test('row ids of the same millisecond differ', () => {
  expect(generateRowId(nodeCrypto, TIME)).not.toBe(generateRowId(nodeCrypto, TIME));
});
