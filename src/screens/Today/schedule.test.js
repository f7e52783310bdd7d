import { HOUR_MS, MINUTE_MS, buildAppointment, getIsoTime } from '../../testing/factories';
import { describeTimeUntil, findNextAppointment, getAppointmentRoute } from './schedule';

test.each([
  ['has ended', { startsAt: getIsoTime(-2 * HOUR_MS) }],
  ['is cancelled', { status: 'cancelled' }],
  ['has a note', { status: 'inProgress', noteId: 'note' }],
])('the next session skips an appointment that %s', (description, overrides) => {
  const later = buildAppointment({ startsAt: getIsoTime(HOUR_MS) });

  expect(findNextAppointment([buildAppointment(overrides), later], Date.now())).toBe(later);
});

test('a session that is running late is still next', () => {
  const late = buildAppointment({ startsAt: getIsoTime(-10 * MINUTE_MS) });

  expect(findNextAppointment([late], Date.now())).toBe(late);
});

test.each([
  [-5, 'now'],
  [0.5, 'in 1 min'],
  [119, 'in 119 min'],
  [125, 'in 2 hours'],
])('%d minutes ahead reads "%s"', (minuteCount, expectedText) => {
  expect(describeTimeUntil(minuteCount * MINUTE_MS, 0)).toBe(expectedText);
});

test.each([
  ['Capture', {}],
  ['ClientFile', { status: 'cancelled' }],
  ['Summary', { status: 'done', noteId: 'note', noteState: 'approved' }],
])('a schedule row opens %s for %j', (expectedName, overrides) => {
  const [name] = getAppointmentRoute(buildAppointment(overrides), []);

  expect(name).toBe(expectedName);
});

test.each([
  ['resume', 'Capture'],
  ['risk', 'Risk'],
  ['summary', 'Review'],
  ['review', 'Review'],
  ['resolve', 'Conflict'],
])('a note whose next step is %s opens %s', (nextStep, expectedName) => {
  const appointment = buildAppointment();

  const route = getAppointmentRoute(appointment, [{ id: 'note', nextStep, appointment }]);

  expect(route).toMatchObject([expectedName, { noteId: 'note' }]);
});
