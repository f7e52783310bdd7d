import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, typeText } from '../../testing/userActions';
import {
  getHeading,
  getRadio,
  openNote,
  pressNoteRow,
  pressRadio,
} from '../Session/testing/sessionActions';

const CLIENT_LINE = 'I wake at three and just lie there.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function attachClientLine() {
  await pressButton('Add quote');
  await pressByRole('checkbox', CLIENT_LINE);
  await pressButton('Attach 1 quote');
}

test('items start as not asked and the rating has no default', async () => {
  await openNote();

  const checkedRadios = screen.getAllByRole('radio', { checked: true });

  expect(checkedRadios.map(radio => radio.props.accessibilityLabel)).toEqual(
    Array(6).fill('Not asked'),
  );
});

test('Continue asks for a rating', async () => {
  await openNote();

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a rating to continue.');
});

test('Continue asks for a quote for a moderate rating', async () => {
  const { api } = await openNote();
  await pressRadio('Your rating', 'Moderate');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a quote/);
  expect(api.getRequests('POST /notes/:id/draft')).toEqual([]);
});

test('Continue sends the answers, rating and quote', async () => {
  const { serverNote } = await openNote();
  await pressRadio('Hopelessness', 'Yes');
  await pressRadio('Your rating', 'Moderate');
  await attachClientLine();

  await pressButton('Continue');

  expect(serverNote.riskScreen).toMatchObject({
    answers: { hopelessness: 'yes', plan: 'notAsked' },
    rating: 'moderate',
    quotes: [{ lineIndex: 1, text: CLIENT_LINE }],
  });
});

test('a high rating offers the crisis lines', async () => {
  await openNote();

  await pressRadio('Your rating', 'High');
  await pressButton('Show crisis lines');

  expect(screen.getByRole('button', { name: /^Call Lifeline/ })).toBeOnTheScreen();
});

test('an unfinished screen survives Finish later and a restart', async () => {
  const { restartApp } = await openNote();
  await pressRadio('Means', 'No');
  await pressButton('Finish later');

  await restartApp();
  await pressNoteRow();

  expect(getRadio('Means', 'No')).toBeChecked();
});

test('a note can be discarded without a rating', async () => {
  const { serverNote } = await openNote();

  await pressButton('Discard this note');
  await pressButton('Discard note');

  expect(serverNote.state).toBe('discarded');
});

describe('quotes', () => {
  test('the search narrows the lines', async () => {
    await openNote();
    await pressButton('Add quote');

    await typeText('Search the transcript', 'THREE');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(CLIENT_LINE);
  });

  test('an interruption line cannot be chosen', async () => {
    await openNote({
      lines: [
        { text: CLIENT_LINE, offsetMs: 0, inputType: 'speech' },
        { text: 'Paused for a phone call', offsetMs: 9000, inputType: 'interruption' },
      ],
    });

    await pressButton('Add quote');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('a quote can be removed', async () => {
    await openNote();
    await attachClientLine();

    await pressButton(/^Remove quote/);

    expect(screen.queryByText(`“${CLIENT_LINE}”`)).toBeNull();
  });

  test('a quote can be shortened', async () => {
    await openNote();
    await attachClientLine();

    await pressButton(/^Shorten quote/);
    await typeText(/^Delete words/, 'I wake at three ');
    await pressButton('Done');

    expect(screen.getByText('“I wake at three”')).toBeOnTheScreen();
  });

  test('a reworded quote is not saved', async () => {
    await openNote();
    await attachClientLine();

    await pressButton(/^Shorten quote/);
    await typeText(/^Delete words/, 'I wake at four');
    await pressButton('Undo');

    expect(screen.getByText(`“${CLIENT_LINE}”`)).toBeOnTheScreen();
  });

  test('a typed quote is attached and labelled', async () => {
    await openNote();
    await pressButton('Add quote');
    await pressButton('Type a quote');

    await typeText('What Maya said', 'I dread Sundays.');
    await pressButton('Attach quote');

    expect(getHeading('Risk screen')).toBeOnTheScreen();
    expect(screen.getByText('“I dread Sundays.”')).toBeOnTheScreen();
    expect(screen.getByText('Typed by the counsellor')).toBeOnTheScreen();
  });

  test('an empty typed quote is refused', async () => {
    await openNote();
    await pressButton('Add quote');
    await pressButton('Type a quote');

    await pressButton('Attach quote');

    expect(screen.getByRole('alert')).toHaveTextContent('Type what Maya said first.');
  });

  test('an unattached typed quote is kept after leaving', async () => {
    await openNote();
    await pressButton('Add quote');
    await pressButton('Type a quote');
    await typeText('What Maya said', 'I dread');

    await pressButton('Back');
    await pressButton('Add quote');

    expect(screen.getByLabelText('What Maya said')).toHaveDisplayValue('I dread');
  });
});
