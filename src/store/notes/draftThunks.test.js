import { buildRiskScreen } from '../../testing/factories';
import { flushPromises, launchSignedInPhone } from '../../testing/testPhone';
import * as notes from '.';

const DRAFT_ROUTE = 'POST /notes/:id/draft';

let phone;
let api;
let noteId;

const getNote = () => phone.select(notes.selectNote, noteId);
const draftNote = options => phone.run(notes.draftNote({ noteId, ...options }));
const editPlan = text => phone.run(notes.editSection({ noteId, section: 'plan', text }));

async function loseDraftResponse(options) {
  phone.loseNextResponse('/draft');
  await expect(draftNote(options)).rejects.toMatchObject({ code: 'timeout' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone();
  api = phone.api;
  noteId = await phone.recordRatedNote();
});

afterEach(() => jest.useRealTimers());

test('a draft is stored for offline use', async () => {
  await draftNote();
  await phone.setOnline(false);

  await phone.restart();

  expect(getNote()).toMatchObject({ state: 'drafted', sections: api.data.notes[0].sections });
});

test('drafting needs a connection', async () => {
  await phone.setOnline(false);

  await expect(draftNote()).rejects.toMatchObject({ code: 'offline' });
});

test('an incomplete risk screen blocks drafting, even after a complete one was sent', async () => {
  await phone.run(notes.saveRiskScreen({ noteId, ...buildRiskScreen({ rating: 'high' }) }));

  await expect(draftNote()).rejects.toMatchObject({ code: 'quote_required' });
});

test('a pending write that fails stops the draft', async () => {
  await phone.run(notes.saveRiskScreen({ noteId, ...buildRiskScreen({ rating: 'none' }) }));
  api.failNext('POST /risk', { status: 503, code: 'unavailable' });

  await expect(draftNote()).rejects.toMatchObject({ code: 'unavailable' });

  expect(api.getRequests(DRAFT_ROUTE)).toEqual([]);
});

test('concurrent calls share one request', async () => {
  await Promise.all([draftNote(), draftNote()]);

  expect(api.getRequests(DRAFT_ROUTE)).toHaveLength(1);
});

test('an automatic draft leaves existing sections', async () => {
  await editPlan('My plan.');

  await draftNote();

  expect(getNote().sections.plan).toBe('My plan.');
});

test('a regeneration replaces edited sections', async () => {
  await editPlan('My plan.');

  await draftNote({ isRegeneration: true });

  expect(getNote().sections.plan).toMatch(/^Drafted plan/);
});

test('a failed regeneration keeps the sections and sets no refusal', async () => {
  await editPlan('My plan.');
  api.failNext(DRAFT_ROUTE, { status: 502, code: 'draft_failed' });

  await expect(draftNote({ isRegeneration: true })).rejects.toMatchObject({ code: 'draft_failed' });

  expect(getNote()).toMatchObject({ sections: { plan: 'My plan.' }, refusal: null });
});

test('text typed during the request survives the draft, on the phone and the server', async () => {
  await phone.run(notes.syncNow());
  const releaseDraft = api.holdRoute(DRAFT_ROUTE);
  const draft = draftNote();
  await flushPromises();
  await editPlan('My plan.');

  releaseDraft();
  await draft;
  await phone.run(notes.syncNow());

  expect(getNote().sections.plan).toBe('My plan.');
  expect(api.data.notes[0].sections.plan).toBe('My plan.');
});

test('a retry after a lost response adopts the draft that the server made', async () => {
  await loseDraftResponse();
  const { version, sections } = api.data.notes[0];

  await draftNote();

  expect(getNote()).toMatchObject({ sections, confirmed: { version }, refusal: null });
});

test('a summary written after a lost response is sent without a conflict', async () => {
  await loseDraftResponse();

  await editPlan('My plan.');
  await phone.run(notes.syncNow());

  expect(api.data.notes[0].sections.plan).toBe('My plan.');
});

test('after a lost regeneration, approval records the displayed text', async () => {
  await editPlan('My plan.');
  await loseDraftResponse({ isRegeneration: true });

  const summary = await phone.run(notes.approveNote(noteId));

  expect(summary.sections.plan).toBe('My plan.');
});
