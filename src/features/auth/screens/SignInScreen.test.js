import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';

import { createAccount, nodeHttpAdapter, renderApp, testServer } from '../../../../test/render-app';

const createEmail = () => `${randomUUID()}@example.com`;

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

async function openCodeStep() {
  const email = createEmail();
  await renderApp();
  submitEmail(` ${email} `);
  await screen.findByLabelText('Code');
  return { email, code: await testServer.waitForCode(email) };
}

test('signs in as soon as the code is complete', async () => {
  const { code } = await openCodeStep();

  fireEvent.changeText(screen.getByLabelText('Code'), code);

  expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
});

test('accepts a pasted code with spaces and direction marks', async () => {
  const { code } = await openCodeStep();

  fireEvent.changeText(screen.getByLabelText('Code'), `\u200e${code.slice(0, 4)} ${code.slice(4)}\n`);

  expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
});

test('rejects an incomplete email address', async () => {
  await renderApp();

  submitEmail('maya@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a full email address/);
});

test('reports a wrong code beside the field', async () => {
  const { code } = await openCodeStep();

  fireEvent.changeText(screen.getByLabelText('Code'), code === '00000000' ? '11111111' : '00000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

test('retries a request that failed', async () => {
  let isReachable = false;
  await renderApp({
    httpAdapter: (config) => (isReachable ? nodeHttpAdapter(config) : Promise.reject(new Error('Network Error'))),
  });
  submitEmail(createEmail());
  await screen.findByText("You're offline");

  isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('keeps the address when the user returns to change it', async () => {
  const { email } = await openCodeStep();

  fireEvent.press(screen.getByRole('button', { name: 'Change address' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('resends the code only after the cooldown', async () => {
  await openCodeStep();
  expect(screen.getByRole('button', { name: /^New code in \d+ seconds$/ })).toBeDisabled();

  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  const resendButton = await screen.findByRole('button', { name: 'Send a new code' });
  nowSpy.mockRestore();
  fireEvent.press(resendButton);

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
});

test('explains an expired session', async () => {
  const account = await createAccount();
  await account.api.post('/auth/sign-out', {});

  await renderApp({ account });

  expect(await screen.findByText(/Your session has ended. Sign in again, and/)).toBeOnTheScreen();
});

test('switches language before sign-in', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Language' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'עברית' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Switch and restart' }));

  expect(await screen.findByRole('button', { name: 'המשך' })).toBeOnTheScreen();
});
