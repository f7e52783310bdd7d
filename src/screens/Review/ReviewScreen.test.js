import { screen } from '@testing-library/react-native';

import { buildClient, buildConsent, buildRiskScreen, buildSections } from '../../testing/factories';
import { actAndSettle } from '../../testing/renderApp';
import { pressButton, typeText } from '../../testing/userActions';
import {
  getHeading,
  openNote,
  pressNoteRow,
  pressRadio,
  renderAppWithNote,
} from '../Session/testing/sessionActions';

const DRAFT_ROUTE = 'POST /notes/:id/draft';
const APPROVE_ROUTE = 'POST /notes/:id/approve';
const DRAFT_FAILURE = { status: 502, code: 'draft_failed' };
const EDITED_PLAN = 'Phone check-in on Friday.';
const HIGH_RISK = buildRiskScreen({
  rating: 'high',
  quotes: [{ lineIndex: 1, text: 'just lie there', inputType: 'speech' }],
});

const openReview = options => openNote({ riskScreen: buildRiskScreen(), ...options });
const renderUndraftedNote = () => renderAppWithNote({ riskScreen: buildRiskScreen() });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openFlaggedDraft() {
  const sections = buildSections();
  const sentence = { text: sections.plan, sourceLineIndexes: [], flags: ['noSource'] };
  const generation = { sentences: { plan: [sentence] }, sections, removedSentenceCount: 2 };
  return openReview({ state: 'drafted', sections, generation });
}

describe('drafting', () => {
  test('shows progress until the draft arrives', async () => {
    const { api } = await renderUndraftedNote();
    const releaseDraft = api.holdRoute(DRAFT_ROUTE);
    await pressNoteRow();
    expect(getHeading('Drafting the summary')).toBeOnTheScreen();

    await actAndSettle(releaseDraft);

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(/^Drafted plan/);
  });

  test('carries on after Finish later', async () => {
    const { api } = await renderUndraftedNote();
    const releaseDraft = api.holdRoute(DRAFT_ROUTE);
    await pressNoteRow();

    await pressButton('Finish later');
    await actAndSettle(releaseDraft);

    expect(screen.getAllByRole('button', { name: /Draft ready/ })[0]).toBeOnTheScreen();
  });

  test('a failure is retried only on Retry', async () => {
    const { api } = await renderUndraftedNote();
    api.failNext(DRAFT_ROUTE, DRAFT_FAILURE);
    await pressNoteRow();
    expect(api.getRequests(DRAFT_ROUTE)).toHaveLength(1);

    await pressButton('Retry');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(/^Drafted plan/);
  });

  test('a failure offers the manual editor', async () => {
    const { api } = await renderUndraftedNote();
    api.failNext(DRAFT_ROUTE, DRAFT_FAILURE);
    await pressNoteRow();

    await pressButton(/Write it yourself/);

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('');
  });

  test('waits for a connection and then starts by itself', async () => {
    const { setOnline } = await renderUndraftedNote();
    await setOnline(false);
    await pressNoteRow();
    expect(getHeading('Drafting needs a connection')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(/^Drafted plan/);
  });

  test('without AI consent opens the manual editor and requests no draft', async () => {
    const { api } = await openReview({ client: buildClient({ consents: [buildConsent()] }) });

    expect(screen.getByText(/no current consent to AI drafting/)).toBeOnTheScreen();
    expect(api.getRequests(DRAFT_ROUTE)).toEqual([]);
  });

  test('AI consent that the server refuses opens the manual editor', async () => {
    const { api } = await renderUndraftedNote();
    api.failNext(DRAFT_ROUTE, { status: 409, code: 'ai_consent_required' });

    await pressNoteRow();

    expect(screen.getByText(/no current consent to AI drafting/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('');
  });
});

describe('checks', () => {
  test('a flag shows until its sentence leaves the text', async () => {
    await openFlaggedDraft();
    expect(screen.getByText(/^Check this, no source found/)).toBeOnTheScreen();

    await typeText('Plan', EDITED_PLAN);

    expect(screen.queryByText(/^Check this/)).toBeNull();
  });

  test('removed sentences are counted', async () => {
    await openFlaggedDraft();

    expect(screen.getByText(/^2 sentences were removed/)).toBeOnTheScreen();
  });

  test('sources mark a sentence that the counsellor changed', async () => {
    await openReview();
    await typeText('Plan', EDITED_PLAN);

    await pressButton('1 source for Plan');

    expect(screen.getByText('You changed or removed this')).toBeOnTheScreen();
  });
});

describe('regenerating', () => {
  test('an unedited draft asks nothing', async () => {
    const { api } = await openReview();

    await pressButton('Regenerate');

    expect(api.getRequests(DRAFT_ROUTE)).toHaveLength(2);
  });

  test('keeps the edits when the counsellor declines', async () => {
    await openReview();
    await typeText('Plan', EDITED_PLAN);

    await pressButton('Regenerate');
    await pressButton('Keep my edits');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(EDITED_PLAN);
  });

  test('replaces the edits, except in Risk, when the counsellor agrees', async () => {
    await openReview();
    await typeText('Plan', EDITED_PLAN);
    await typeText('Risk', 'Safety plan reviewed.');

    await pressButton('Regenerate');
    await pressButton('Replace with a new draft');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(/^Drafted plan/);
    expect(screen.getByLabelText('Risk')).toHaveDisplayValue('Safety plan reviewed.');
  });
});

describe('approval', () => {
  test('one tap records the text on screen and confirms it', async () => {
    const { serverNote } = await openReview();
    await typeText('Plan', EDITED_PLAN);

    await pressButton('Approve');

    expect(serverNote.summary.sections.plan).toBe(EDITED_PLAN);
    expect(screen.getByText('Summary approved')).toBeOnTheScreen();
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('makes the sections read-only while it is sent', async () => {
    const { api } = await openReview();
    api.holdRoute(APPROVE_ROUTE);

    await pressButton('Approve');

    expect(screen.getByLabelText('Plan')).toHaveProp('readOnly', true);
  });

  test('offline says so and keeps the edit', async () => {
    const { setOnline } = await openReview();
    await setOnline(false);
    await typeText('Plan', EDITED_PLAN);

    await pressButton('Approve');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(EDITED_PLAN);
  });

  test('drops the connection error on reconnecting', async () => {
    const { setOnline } = await openReview();
    await setOnline(false);
    await pressButton('Approve');

    await setOnline(true);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('with a cancelled biometric prompt keeps the draft open', async () => {
    const { api, controls, serverNote } = await openReview();
    api.failNext(APPROVE_ROUTE, { status: 403, code: 'signature_expired' });
    controls.setBiometricResult('cancelled');

    await pressButton('Approve');

    expect(serverNote.state).toBe('drafted');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });

  test('of an empty summary is refused', async () => {
    await openReview({ lines: [] });

    await pressButton('Approve');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one section/);
  });

  test('of a high rating waits for the crisis prompt', async () => {
    const { serverNote } = await openReview({ riskScreen: HIGH_RISK });
    await pressButton('Approve');
    expect(serverNote.state).toBe('drafted');

    await pressButton('Approve summary');

    expect(serverNote.state).toBe('approved');
  });

  test('does not follow from opening the crisis lines', async () => {
    const { serverNote } = await openReview({ riskScreen: HIGH_RISK });

    await pressButton('Approve');
    await pressButton('Show crisis lines');

    expect(serverNote.state).toBe('drafted');
  });

  test('returns to a risk screen that was left incomplete', async () => {
    await openReview();
    await pressButton('Change the risk screen');
    await pressRadio('Your rating', 'Moderate');
    await pressButton('Back');

    await pressButton('Approve');

    expect(getHeading('Risk screen')).toBeOnTheScreen();
  });
});

test('an edit survives locking', async () => {
  const { controls } = await openReview();
  await typeText('Plan', EDITED_PLAN);

  await actAndSettle(controls.goToBackground);
  await actAndSettle(controls.goToForeground);

  expect(screen.getByLabelText('Plan')).toHaveDisplayValue(EDITED_PLAN);
});

test('Discard changes nothing until it is confirmed', async () => {
  const { serverNote } = await openReview();
  await pressButton('Discard');
  expect(serverNote.state).toBe('drafted');

  await pressButton('Discard note');

  expect(serverNote.state).toBe('discarded');
});
