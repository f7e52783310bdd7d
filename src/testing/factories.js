import { v4 as createUuid } from 'uuid';

import { CONSENT_KINDS } from '../utils/consents';
import { createRiskScreen } from '../utils/risk';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getIsoTime(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function getClientReference({ id, fullName, pronouns }) {
  return { id, fullName, pronouns };
}

export function buildUser(overrides) {
  return {
    id: 'user-hannah',
    practiceId: 'practice-riverbend',
    displayName: 'Hannah Lee',
    email: 'hannah@example.com',
    mfaEnrolled: true,
    role: 'counsellor',
    isPracticeAdmin: false,
    ...overrides,
  };
}

export function buildPractice(overrides) {
  return {
    id: 'practice-riverbend',
    name: 'Riverbend Counselling',
    region: 'au',
    timeZone: 'Australia/Sydney',
    crisisLines: [
      { label: 'Emergency', phone: '000' },
      { label: 'Lifeline', phone: '13 11 14' },
      { label: 'After-hours team', phone: '02 5550 0100' },
    ],
    ...overrides,
  };
}

export function buildConsent(overrides) {
  return {
    id: createUuid(),
    kind: 'recording',
    grantedAt: getIsoTime(-90 * DAY_MS),
    expiresAt: null,
    revoked: false,
    revokedAt: null,
    ...overrides,
  };
}

/** A client file with all three consents. */
export function buildClient(overrides) {
  return {
    id: createUuid(),
    fullName: 'Maya Okafor',
    dateOfBirth: '1979-03-04',
    pronouns: 'she/her',
    emergencyContact: 'Ada Okafor (sister), 0491 570 006',
    email: 'maya@example.com',
    phone: '0491 570 156',
    status: 'active',
    consents: CONSENT_KINDS.map(kind => buildConsent({ kind })),
    documents: [],
    summaries: [],
    ...overrides,
  };
}

/** An appointment that starts now, so it is today's next session at any time of day. */
export function buildAppointment({
  client = buildClient(),
  startsAt = getIsoTime(),
  ...overrides
} = {}) {
  return {
    id: createUuid(),
    client: getClientReference(client),
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 50 * MINUTE_MS).toISOString(),
    type: 'Grief counselling',
    status: 'scheduled',
    noteId: null,
    noteState: null,
    ...overrides,
  };
}

export function buildDocument(overrides) {
  return {
    id: createUuid(),
    title: 'GP referral',
    mimeType: 'application/pdf',
    sizeBytes: 48000,
    uploadedAt: getIsoTime(-30 * DAY_MS),
    ...overrides,
  };
}

export function buildRiskScreen(overrides) {
  return { ...createRiskScreen(), rating: 'low', ...overrides };
}

export function buildSections(overrides) {
  return {
    presentingConcerns: 'Early waking and low motivation.',
    sessionContent: 'Explored the pattern of waking at 3 am.',
    interventions: 'Practised paced breathing.',
    risk: '',
    plan: 'Keep a sleep diary for a week.',
    ...overrides,
  };
}

export function buildSummary({ client = buildClient(), ...overrides } = {}) {
  const { id, displayName } = buildUser();
  return {
    id: createUuid(),
    client: getClientReference(client),
    sessionStartsAt: getIsoTime(-7 * DAY_MS),
    appointmentType: 'Grief counselling',
    sections: buildSections(),
    riskScreen: buildRiskScreen(),
    isModelDrafted: true,
    approvedAt: getIsoTime(-7 * DAY_MS + HOUR_MS),
    approvedBy: { id, displayName },
    addenda: [],
    ...overrides,
  };
}

/** A note as the server returns it, stopped and awaiting its risk screen. */
export function buildNote({ appointment = buildAppointment(), ...overrides } = {}) {
  return {
    id: createUuid(),
    state: 'transcribed',
    version: 1,
    appointment,
    startedAt: appointment.startsAt,
    recordingStartedAt: appointment.startsAt,
    lines: [
      { text: 'How have the nights been since we last spoke?', offsetMs: 0, inputType: 'speech' },
      { text: 'I wake at three and just lie there.', offsetMs: 6000, inputType: 'speech' },
    ],
    riskScreen: null,
    sections: null,
    generation: null,
    summary: null,
    ...overrides,
  };
}
