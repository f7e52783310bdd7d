import { expect } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Drives the phone preview through roles and labels, and its fakes through `control`. */
export async function createPhoneDriver({ page, server, login }) {
  await page.setViewportSize(PHONE_VIEWPORT);

  const getButton = name => page.getByRole('button', { name, exact: true });
  const getHeading = name => page.getByRole('heading', { name, exact: true });

  /** Calls a fake's control by its path, such as `control('recognizer.emitFinal', 'Hello.')`. */
  async function control(controlPath, ...args) {
    await page.waitForFunction(() => window.phoneControls);
    return page.evaluate(
      ([names, values]) =>
        names.reduce((owner, name) => owner[name], window.phoneControls)(...values),
      [controlPath.split('.'), args],
    );
  }

  const openApp = () => page.goto(`${process.env.PREVIEW_URL}?api=${server.url}`);

  async function submitPassword({ email, password } = login) {
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await getButton('Continue').click();
  }

  async function signIn(credentials = login) {
    await openApp();
    await submitPassword(credentials);
    await page.getByRole('textbox', { name: '6-digit code' }).fill(credentials.code);
    await getButton(/^Turn on /).click();
    await expect(getHeading('Today')).toBeVisible();
  }

  return {
    page,
    getButton,
    getHeading,
    control,
    openApp,
    submitPassword,
    signIn,
    tapButton: name => getButton(name).click(),
    tapTab: name => page.getByRole('tab', { name, exact: true }).click(),
    /** Matches text on the top screen only, since screens below it stay mounted. */
    getText: text => page.getByText(text).filter({ visible: true }),
  };
}
