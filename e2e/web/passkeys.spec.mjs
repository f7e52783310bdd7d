import { expect, test } from '../support/fixtures.mjs';
import {
  addPasskey,
  addVirtualAuthenticator,
  getButton,
  getHeading,
  postJson,
  signInOnWeb,
  submitPassword,
} from '../support/web.mjs';

// Playwright answers for this origin itself. It shares the relying party's host.
const OTHER_ORIGIN = 'https://localhost:4443';

function startSignIn(server, { email, password }) {
  const device = { kind: 'web', deviceId: 'browser', deviceName: 'Browser' };
  return postJson(server, '/auth/login', { email, password, ...device });
}

function createAssertion(page, options) {
  return page.evaluate(async optionsJson => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(optionsJson);
    return (await navigator.credentials.get({ publicKey })).toJSON();
  }, options);
}

function submitAssertion(server, { challengeId }, passkeyAssertion) {
  return postJson(server, '/auth/mfa', { challengeId, passkeyAssertion });
}

test.beforeEach(async ({ page, server, practice }) => {
  await addVirtualAuthenticator(page);
  await signInOnWeb(page, server, practice, 'account');
  await addPasskey(page, practice);
});

test('a passkey signs in on the web', async ({ page, practice }) => {
  await getButton(page, 'Sign out').click();
  await submitPassword(page, practice);

  await getButton(page, 'Use a passkey instead').click();

  await expect(getButton(page, 'New appointment')).toBeVisible();
});

test('a passkey from the web app signs in on the phone', async ({ phone }) => {
  await phone.openApp();
  await phone.submitPassword();

  await phone.tapButton('Use a passkey instead');
  await phone.tapButton(/^Turn on /);

  await expect(phone.getHeading('Today')).toBeVisible();
});

test('a removed passkey is no longer offered', async ({ page, practice }) => {
  await getButton(page, 'Remove Work laptop').click();
  await getButton(page, 'Remove passkey').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await submitPassword(page, practice);

  await expect(getHeading(page, 'Enter your 6-digit code')).toBeVisible();
  await expect(getButton(page, 'Use a passkey instead')).toBeHidden();
});

test('a second passkey on one device is explained', async ({ page, practice }) => {
  await getButton(page, 'Add a passkey').click();
  await page.getByLabel('Current password').fill(practice.password);

  await getButton(page, 'Create passkey').click();

  await expect(page.getByRole('alert')).toContainText('already holds a passkey');
});

test('a replayed assertion is refused', async ({ page, server, practice }) => {
  const challenge = await startSignIn(server, practice);
  const assertion = await createAssertion(page, challenge.passkeyOptions);
  expect(await submitAssertion(server, challenge, assertion)).toHaveProperty('sessionId');

  const response = await submitAssertion(server, await startSignIn(server, practice), assertion);

  expect(response.code).toBe('invalid_passkey');
});

test('an assertion made on another origin is refused', async ({ page, server, practice }) => {
  await page.route(`${OTHER_ORIGIN}/**`, route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto(OTHER_ORIGIN);
  const challenge = await startSignIn(server, practice);
  const assertion = await createAssertion(page, challenge.passkeyOptions);

  const response = await submitAssertion(server, challenge, assertion);

  expect(response.code).toBe('invalid_passkey');
});

test('another user’s passkey is refused', async ({ page, context, server, practice }) => {
  const colleague = { ...practice, email: practice.colleagueEmail };
  await context.clearCookies();
  await signInOnWeb(page, server, colleague, 'account');
  await addPasskey(page, colleague);
  const { allowCredentials } = (await startSignIn(server, colleague)).passkeyOptions;
  const challenge = await startSignIn(server, practice);
  const assertion = await createAssertion(page, { ...challenge.passkeyOptions, allowCredentials });

  const response = await submitAssertion(server, challenge, assertion);

  expect(response.code).toBe('invalid_passkey');
});
