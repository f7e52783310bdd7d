import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_CODE, FAKE_PASSWORD } from './fakeAuthRoutes';
import { settleApp } from './renderApp';

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function submitPassword({
  email = 'hannah@example.com',
  password = FAKE_PASSWORD,
} = {}) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Continue');
}

export async function submitBothFactors(credentials) {
  await submitPassword(credentials);
  await typeText('6-digit code', FAKE_CODE);
}

export async function signIn(credentials) {
  await submitBothFactors(credentials);
  await pressButton(/^Turn on /);
}

export async function openClientFile({ name = /^Maya Okafor/, tab } = {}) {
  await pressTab('Clients');
  await pressButton(name);
  if (tab) {
    await pressTab(tab);
  }
}
