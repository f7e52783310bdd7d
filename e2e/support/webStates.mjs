/*
 * The states of the shell's pages. Each function brings a signed-out page to its state, for the
 * screenshots and for the accessibility tests.
 */
import { expect } from '@playwright/test';

import {
  addPasskey,
  addVirtualAuthenticator,
  enterCode,
  getButton,
  getHeading,
  signInOnWeb,
  signInPhone,
  submitBooking,
  submitPassword,
} from './web.mjs';

// A Tuesday that the seeded appointments never reach.
const FREE_DATE = '2040-03-06';

function signIn({ page, server, practice }, path) {
  return signInOnWeb(page, server, practice, path);
}

function getAppointments(page, status) {
  return page.getByRole('button', { name: new RegExp(`, ${status}$`) });
}

async function showInvitationLink(fixtures) {
  const { page } = fixtures;
  await signIn(fixtures, 'practice');
  await getButton(page, 'Invite a colleague').click();
  await page.getByLabel('Full name').fill('Mei Tanaka');
  await page.getByLabel('Email').fill(`mei.${fixtures.practice.email}`);
  await getButton(page, 'Create invitation link').click();
  return page.getByLabel('Invitation link').inputValue();
}

async function showInvitation(fixtures) {
  await fixtures.page.goto(await showInvitationLink(fixtures));
  await expect(getHeading(fixtures.page, 'Welcome, Mei')).toBeVisible();
}

/** Returns the loading and error states of the page at `path`, which reads `apiPaths`. */
function buildRequestStates(path, apiPaths) {
  const isApiPath = url => apiPaths.includes(url.pathname);
  return {
    [`${path}-loading`]: async fixtures => {
      await fixtures.page.route(isApiPath, () => {});
      await signIn(fixtures, path);
      await expect(fixtures.page.getByRole('status', { name: 'Loading' }).first()).toBeVisible();
    },
    [`${path}-error`]: async fixtures => {
      await fixtures.page.route(isApiPath, route => route.fulfill({ status: 500 }));
      await signIn(fixtures, path);
      await expect(getButton(fixtures.page, 'Retry').first()).toBeVisible();
    },
  };
}

export const WEB_STATES = {
  'sign-in': async ({ page, server }) => {
    await page.goto(`${server.url}/app/`);
    await expect(getButton(page, 'Continue')).toBeVisible();
  },
  'sign-in-wrong-password': async ({ page, server, practice }) => {
    await page.goto(`${server.url}/app/`);
    await submitPassword(page, { ...practice, password: 'not the password' });
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'sign-in-wrong-code': async ({ page, server, practice }) => {
    await page.goto(`${server.url}/app/`);
    await submitPassword(page, practice);
    await enterCode(page, '999999');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'signed-out': async fixtures => {
    const { page, server, practice } = fixtures;
    await signIn(fixtures);
    await expect(getAppointments(page, 'Done').first()).toBeVisible();
    await server.callDevRoute('POST', '/users/expire-sessions', { email: practice.email });
    await getButton(page, 'Next week').click();
    await expect(getHeading(page, 'You’ve been signed out')).toBeVisible();
  },
  'crisis-lines': async fixtures => {
    await signIn(fixtures);
    await getButton(fixtures.page, 'Crisis lines').click();
    await expect(fixtures.page.getByRole('link', { name: 'Lifeline' })).toBeVisible();
  },
  'invitation-password': showInvitation,
  'invitation-authenticator': async fixtures => {
    const { page } = fixtures;
    await showInvitation(fixtures);
    await page.getByLabel('New password', { exact: true }).fill('paperbark river stone');
    await page.getByLabel('Repeat new password').fill('paperbark river stone');
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  },
  'invitation-invalid': async ({ page, server }) => {
    await page.goto(`${server.url}/app/invitation#unknown`);
    await expect(getHeading(page, 'This invitation no longer works')).toBeVisible();
  },
  'calendar-day': async fixtures => {
    await signIn(fixtures, 'calendar?view=day');
    await expect(getAppointments(fixtures.page, 'Done').first()).toBeVisible();
  },
  'calendar-week': async fixtures => {
    await signIn(fixtures, 'calendar?view=week');
    await expect(getAppointments(fixtures.page, 'Scheduled').first()).toBeVisible();
  },
  'calendar-month': async fixtures => {
    await signIn(fixtures, 'calendar?view=month');
    await expect(getAppointments(fixtures.page, 'Done').first()).toBeVisible();
  },
  'calendar-empty': async fixtures => {
    await signIn(fixtures, `calendar?date=${FREE_DATE}`);
    await expect(fixtures.page.getByText('No appointments this week')).toBeVisible();
  },
  'calendar-clash': async fixtures => {
    const { page } = fixtures;
    const booking = { date: FREE_DATE, time: '10:00', repeats: 'Weekly', sessionCount: 4 };
    await signIn(fixtures);
    await submitBooking(page, { ...booking, fullName: 'Maya Okafor' });
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Dismiss').click();
    await submitBooking(page, { ...booking, fullName: 'Jo Russo' });
    await expect(page.getByText('that clashes with')).toBeVisible();
  },
  'calendar-edit': async fixtures => {
    const { page } = fixtures;
    await signIn(fixtures);
    await submitBooking(page, {
      fullName: 'Maya Okafor',
      date: FREE_DATE,
      time: '10:00',
      repeats: 'Fortnightly',
      sessionCount: 4,
    });
    await getButton(page, 'Dismiss').click();
    await page.getByRole('button', { name: /^Maya Okafor.*2040/ }).click();
    await expect(getButton(page, 'Save changes')).toBeVisible();
  },
  'calendar-finished-appointment': async fixtures => {
    await signIn(fixtures);
    await getAppointments(fixtures.page, 'Done').first().click();
    await expect(fixtures.page.getByText('This session has taken place')).toBeVisible();
  },
  ...buildRequestStates('calendar', ['/appointments', '/attention']),
  'audit-log': async fixtures => {
    await signIn(fixtures, 'audit-log');
    await expect(fixtures.page.getByText('Signed in')).toBeVisible();
  },
  'audit-log-empty': async fixtures => {
    await signIn(fixtures, 'audit-log?action=discard');
    await expect(fixtures.page.getByText('No events match')).toBeVisible();
  },
  ...buildRequestStates('audit-log', ['/audit-log']),
  practice: async fixtures => {
    const { page, server, practice } = fixtures;
    await server.callDevRoute('POST', '/users/lock', { email: practice.colleagueEmail });
    await showInvitationLink(fixtures);
    await getButton(page, 'Done').click();
    await expect(page.getByText('Invited')).toBeVisible();
  },
  'practice-invitation-link': showInvitationLink,
  'practice-deactivate': async fixtures => {
    const { page } = fixtures;
    await signIn(fixtures, 'practice');
    await getButton(page, 'Manage Sarah Whitford').click();
    await page.getByRole('menuitem', { name: 'Deactivate' }).click();
    await expect(page.getByText('upcoming appointments')).toBeVisible();
  },
  ...buildRequestStates('practice', ['/team', '/practice']),
  'admins-only': async ({ page, server, practice }) => {
    await signInOnWeb(page, server, { ...practice, email: practice.colleagueEmail }, 'practice');
    await expect(getHeading(page, 'Admins only')).toBeVisible();
  },
  account: async fixtures => {
    const { page, server, practice } = fixtures;
    await signInPhone(server, practice);
    await addVirtualAuthenticator(page);
    await signIn(fixtures, 'account');
    await addPasskey(page, practice);
    await getButton(page, 'Dismiss').click();
  },
  'account-change-password': async fixtures => {
    const { page } = fixtures;
    await signIn(fixtures, 'account');
    await getButton(page, 'Change password').click();
    await getButton(page, 'Save password').click();
    await expect(page.getByText('Enter your current password.')).toBeVisible();
  },
  ...buildRequestStates('account', ['/account/sessions', '/account/passkeys']),
  'not-found': async fixtures => {
    await signIn(fixtures, 'nowhere');
    await expect(getHeading(fixtures.page, 'Page not found')).toBeVisible();
  },
};
