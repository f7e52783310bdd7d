import { buildConsent } from '../testing/factories';
import { describeConsentState, getConsentState, hasValidConsent } from './consents';

const NOW = Date.parse('2027-01-12T00:00:00Z');

const PERMANENT = buildConsent();
const EXPIRING = buildConsent({ expiresAt: '2027-01-24T00:00:00Z' });
const EXPIRED = buildConsent({ expiresAt: '2027-01-03T00:00:00Z' });
const REVOKED = buildConsent({ revoked: true, revokedAt: '2027-01-05T00:00:00Z' });

test.each([
  ['valid', 'No expiry', [PERMANENT]],
  ['valid', 'Expires 1 Jun 2027', [buildConsent({ expiresAt: '2027-06-01T00:00:00Z' })]],
  ['expiring', 'Expires 24 Jan 2027', [EXPIRING]],
  ['expired', 'Expired 3 Jan 2027', [EXPIRED, REVOKED]],
  ['revoked', 'Revoked 5 Jan 2027', [REVOKED, EXPIRED]],
  ['missing', 'No consent on file', [buildConsent({ kind: 'treatment' })]],
])('a recording consent is %s: %s', (expectedStatus, expectedText, consents) => {
  const state = getConsentState(consents, 'recording', NOW);

  expect([state.status, describeConsentState(state)]).toEqual([expectedStatus, expectedText]);
});

test('the longest-lasting valid consent decides the status', () => {
  expect(getConsentState([EXPIRING, PERMANENT], 'recording', NOW).consent).toBe(PERMANENT);
});

test('a consent is not valid at the instant of its expiry', () => {
  expect(hasValidConsent([EXPIRING], 'recording', Date.parse(EXPIRING.expiresAt))).toBe(false);
});

test('a revoked consent is not valid before its expiry', () => {
  expect(hasValidConsent([REVOKED], 'recording', NOW)).toBe(false);
});
