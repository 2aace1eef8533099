import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, renderUnlockedApp } from '../../test-support/screens';

async function openTopicForm() {
  const device = await renderUnlockedApp();
  await pressButton('Generate with AI');
  return device;
}

async function submitTopic(topic) {
  await fillFields({ Topic: topic });
  await pressButton('Generate 20 cards');
}

test('the form says that the topic is sent unencrypted', async () => {
  await openTopicForm();

  expect(await screen.findByText('Your topic is sent unencrypted')).toBeOnTheScreen();
});

test('a topic under 10 characters is rejected', async () => {
  await openTopicForm();

  await submitTopic('Baroque');

  expect(await screen.findByText('Describe the topic in at least 10 characters')).toBeOnTheScreen();
});

test('generation is disabled offline', async () => {
  const device = await openTopicForm();

  device.connectivity.setOnline(false);

  expect(await screen.findByText('Generating cards needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate 20 cards' })).toBeDisabled();
});

test('Cancel returns to the topic without an error', async () => {
  await openTopicForm();
  await submitTopic('Baroque painters [slow]');
  await screen.findByText('Writing 20 cards');

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue('Baroque painters [slow]');
  expect(screen.queryByText("Couldn't generate, try again")).toBeNull();
});

test('a failure keeps the topic', async () => {
  await openTopicForm();

  await submitTopic('Baroque painters [error]');

  expect(await screen.findByText("Couldn't generate, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Baroque painters [error]');
});

test('a request over the daily limit keeps the topic', async () => {
  const fetchWithExhaustedQuota = async (request) =>
    request.url.endsWith('/ai/generate') ? new Response('{}', { status: 429 }) : fetch(request);
  await renderUnlockedApp(null, { fetch: fetchWithExhaustedQuota });
  await pressButton('Generate with AI');

  await submitTopic('Baroque painters');

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Baroque painters');
});
