import { ApiError, NetworkError } from '../../api/errors';
import { describeError } from '../errorMessages';

test.each([
  ["Can't connect", new NetworkError('GET /vault did not complete')],
  ['Too many attempts', new ApiError(429)],
  ['The server had a problem', new ApiError(500)],
  ['Your phone is out of storage', new Error('Error code 13: database or disk is full')],
  ['Something went wrong', new TypeError('undefined is not a function')],
])('the title "%s" describes %s', (expectedTitle, error) => {
  expect(describeError(error).title).toBe(expectedTitle);
});

test("a screen's description of a status replaces the default", () => {
  const description = { title: 'Daily limit reached', message: 'Try again tomorrow.' };

  expect(describeError(new ApiError(429), { 429: description })).toBe(description);
});
