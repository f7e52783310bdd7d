import { expect } from '@playwright/test';

import { getButton, getHeading, openSidebarLink } from './web.mjs';

export const INTAKE_REASON =
  'My partner died in March and I haven’t been sleeping.\nMy GP suggested that I talk to someone.';

export const CLIENT_CSV = `Riverbend client list;;;;;;
;;;;;;
Given name;Surname;DOB;Mobile;Email;Next of kin;Referrer
Phượng;Nguyễn;09/03/1984;0491 570 006;phuong@example.com;Minh Nguyễn, 0491 570 156;GP
Zoë;Lindqvist;02/11/1971;491570110;zoe@example.com;;Self
Maya;Okafor;;;;;GP
Omar;Farouk;04/05/1990;0491 570 313;omar@;;EAP
`;

export function createCsvFile(text, encoding = 'utf8') {
  return { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) };
}

export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

/** Ends on the new client's record. */
export async function addClient(page, { fullName }) {
  await openSidebarLink(page, 'Clients');
  await getButton(page, 'New client').click();
  await page.getByLabel('Full name').fill(fullName);
  await getButton(page, 'Add client').click();
  await expect(getHeading(page, fullName)).toBeVisible();
}

/** From a client's profile. Returns the link. */
export async function createIntakeLink(page) {
  await getButton(page, 'New intake link').click();
  await getButton(page, 'Create link').click();
  const url = await page.getByRole('textbox', { name: 'Intake link' }).inputValue();
  await getButton(page, 'Done').click();
  return url;
}

export function answerConsent(page, title, answer) {
  return page.getByRole('radiogroup', { name: title }).getByRole('radio', { name: answer }).check();
}

export async function fillIntakeForm(page, { fullName, agreesToRecording = true }) {
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('Date of birth').fill('1971-11-02');
  await page.getByLabel('Phone', { exact: true }).fill('0491 570 110');
  await page.getByLabel('Their name').fill('Sam Adler');
  await page.getByLabel('How you know them').fill('son');
  await page.getByLabel('Their phone').fill('0491 570 157');
  await page.getByLabel('What brings you to counselling?').fill(INTAKE_REASON);
  await answerConsent(page, 'Counselling', 'Yes');
  await answerConsent(page, 'Turning sessions into text', agreesToRecording ? 'Yes' : 'No');
  await answerConsent(page, 'AI help with summaries', 'Yes');
}

export async function completeIntakeForm(page, url, answers) {
  await page.goto(url);
  await fillIntakeForm(page, answers);
  await getButton(page, 'Send form').click();
  await expect(getHeading(page, 'Thank you')).toBeVisible();
}

export async function openIntakeReview(page, fullName) {
  await openSidebarLink(page, 'Intake forms');
  await page
    .getByRole('region', { name: 'To review' })
    .getByRole('link', { name: fullName })
    .click();
  await expect(getButton(page, 'Accept form')).toBeVisible();
}

/** Ends on the client's record. */
export async function acceptIntakeForm(page, fullName) {
  await openIntakeReview(page, fullName);
  await getButton(page, 'Accept form').click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
}

/** From a client's record. Returns the path of the downloaded file. */
export async function exportRecord(page, { format = 'PDF', includesTranscripts = false } = {}) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: format, exact: true }).check();
  await page.getByLabel('Include transcripts').setChecked(includesTranscripts);
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  return (await download).path();
}
