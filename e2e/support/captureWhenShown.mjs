import { expect } from '@playwright/test';

import { capturePhoneState } from './screenshots.mjs';

/** Waits until the phone shows `text`, then saves the state as `name`. */
export async function captureWhenShown(phone, text, name, options) {
  await expect(phone.getText(text).first()).toBeVisible();
  await capturePhoneState(phone.page, name, options);
}
