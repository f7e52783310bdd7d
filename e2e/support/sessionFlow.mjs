/* The steps of a session. Each takes the `phone` fixture and waits for the screen that follows. */
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const SCRIPT_URL = new URL('../../dev/fakes/sessionScript.json', import.meta.url);
const SCRIPT_LINE_INTERVAL_MS = 97_000;

/** A client's line in the fake recognizer's script. */
export const SCRIPTED_QUOTE = "Some mornings I can't see the point of getting up.";

/** From Today, opens the next session, or the first row that starts with `clientName`. */
export async function openSession(phone, clientName) {
  const name = clientName ? new RegExp(`^${clientName}`) : 'Start session';
  await phone.getButton(name).first().click();
}

export async function startRecording(phone) {
  await phone.tapButton('Start recording');
  await expect(phone.getButton('Pause')).toBeVisible();
}

/** Speaks the script over half an hour. Needs `page.clock.install()` before the app opens. */
export async function speakScriptOverTime(phone) {
  await phone.control('recognizer.setScriptInterval', null);
  for (const line of JSON.parse(readFileSync(SCRIPT_URL, 'utf8'))) {
    await phone.control('recognizer.emitFinal', line);
    await phone.page.clock.fastForward(SCRIPT_LINE_INTERVAL_MS);
  }
}

export async function stopRecording(phone) {
  await phone.tapButton('Stop');
  await expect(phone.getHeading('Risk screen')).toBeVisible();
}

/** From Today to the risk screen. Speaks `lines`, or else the whole script. */
export async function recordSession(phone, { clientName, lines } = {}) {
  await phone.control('recognizer.setScriptInterval', null);
  await openSession(phone, clientName);
  await startRecording(phone);
  if (lines) {
    for (const line of lines) {
      await phone.control('recognizer.emitFinal', line);
    }
  } else {
    await phone.control('recognizer.finishScript');
  }
  await stopRecording(phone);
}

/** From the capture screen to the risk screen. */
export async function typeNotes(phone, text) {
  await phone.tapButton('Type notes');
  await getField(phone, 'Session notes').fill(text);
  await phone.tapButton('Continue');
  await expect(phone.getHeading('Risk screen')).toBeVisible();
}

export async function answerRiskItem(phone, item, answer) {
  await phone.page
    .getByRole('radiogroup', { name: item, exact: true })
    .getByRole('radio', { name: answer, exact: true })
    .click();
}

/** `rating` is 'None', 'Low', 'Moderate' or 'High'. */
export function rateRisk(phone, rating) {
  return answerRiskItem(phone, 'Your rating', rating);
}

export async function attachQuote(phone, text = SCRIPTED_QUOTE) {
  await phone.tapButton('Add quote');
  await getField(phone, 'Search the transcript').fill(text);
  await phone.page.getByRole('checkbox', { name: text }).click();
  await phone.tapButton(/^Attach \d/);
  await expect(phone.getHeading('Risk screen')).toBeVisible();
}

/** From the risk screen to the editor, with a model draft or empty sections. */
export async function continueToSummary(phone) {
  await phone.tapButton('Continue');
  await expect(phone.getButton('Approve')).toBeVisible();
}

/** A text field by its label, such as a section's. */
export function getField(phone, label) {
  return phone.page.getByRole('textbox', { name: label, exact: true });
}

/** Ends on Today. A high rating needs the crisis prompt's own button instead. */
export async function approveSummary(phone) {
  await phone.tapButton('Approve');
  await expect(phone.getText('Summary approved')).toBeVisible();
  await expect(phone.getHeading('Today')).toBeVisible();
}

/** From a tab to the Summaries tab of a client's file. */
export async function openSummaries(phone, clientName) {
  await phone.tapTab('Clients');
  await phone.page.getByRole('textbox').fill(clientName);
  await phone.tapButton(new RegExp(`^${clientName}`));
  await phone.tapTab('Summaries');
}

/** From a tab to the client's newest approved summary. */
export async function openLatestSummary(phone, clientName) {
  await openSummaries(phone, clientName);
  await phone.page.getByRole('button').filter({ hasText: 'Approved by' }).first().click();
  await expect(phone.getButton(/addendum$/)).toBeVisible();
}
