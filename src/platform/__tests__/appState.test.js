import { AppState } from 'react-native';

import { appState } from '../appState';

function subscribeInState(currentState) {
  const subscription = { remove: jest.fn() };
  const reportedValues = [];
  AppState.currentState = currentState;
  AppState.addEventListener.mockReturnValue(subscription);
  const unsubscribe = appState.subscribe((isForeground) => reportedValues.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  return { emitState, reportedValues, subscription, unsubscribe };
}

test('leaving and returning are each reported once', () => {
  const { emitState, reportedValues } = subscribeInState('active');

  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);

  expect(reportedValues).toEqual([false, true]);
});

test('the inactive state of a Face ID prompt is not reported', () => {
  const { emitState, reportedValues } = subscribeInState('active');

  ['inactive', 'active'].forEach(emitState);

  expect(reportedValues).toEqual([]);
});

test('a launch in the background is reported at once', () => {
  expect(subscribeInState('background').reportedValues).toEqual([false]);
});

test.each(['inactive', 'unknown', null])('a launch in state %s counts as foreground', (state) => {
  expect(subscribeInState(state).reportedValues).toEqual([]);
});

test('unsubscribing removes the native listener', () => {
  const { subscription, unsubscribe } = subscribeInState('active');

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
