import {
  Anchor,
  Autocomplete,
  NativeSelect,
  NumberInput,
  Radio,
  SimpleGrid,
  Stack,
  TextInput,
} from '@mantine/core';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Link } from 'react-router';
import { formatDay } from '../../../../src/utils/dates';
import { ClientSelect } from '../../components/ClientSelect';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../errors';
import { useClients } from '../../hooks/useClients';
import { buildCounsellorOptions, useCounsellors } from '../../hooks/useCounsellors';
import { getLastOccurrenceDate } from './appointmentForm';

const TYPE_SUGGESTIONS = [
  'Anxiety',
  'Counselling',
  'Depression',
  'Grief counselling',
  'Intake',
  'Trauma',
];
const REPEAT_OPTIONS = [
  { value: '', label: 'Doesn’t repeat' },
  { value: '1', label: 'Weekly' },
  { value: '2', label: 'Fortnightly' },
];

export function ClientField({ form }) {
  const clientsQuery = useClients();
  const activeClients = clientsQuery.data?.filter(({ status }) => status === 'active');

  if (clientsQuery.isLoadingError) {
    return <Notice color="danger">{getErrorMessage(clientsQuery.error)}</Notice>;
  }
  if (activeClients?.length === 0) {
    return (
      <Notice>
        There’s nobody to book yet.{' '}
        <Anchor component={Link} to="/clients" inherit underline="always">
          Add a client first
        </Anchor>
      </Notice>
    );
  }
  return (
    <ClientSelect
      clients={activeClients ?? []}
      placeholder="Search by name"
      loading={clientsQuery.isPending}
      allowDeselect={false}
      data-autofocus
      {...form.getInputProps('clientId')}
    />
  );
}

export function DetailFields({ form }) {
  const { data: counsellors = [] } = useCounsellors();
  const choices = counsellors.filter(
    ({ id, isActive }) => isActive || id === form.values.counsellorId,
  );

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <TextInput
          type="date"
          label="Date"
          description={form.isValid('date') && formatDay(parseISO(form.values.date), Date.now())}
          {...form.getInputProps('date')}
        />
        <TextInput type="time" label="Start time" {...form.getInputProps('time')} />
        <NumberInput
          label="Length in minutes"
          allowDecimal={false}
          allowNegative={false}
          step={5}
          hideControls
          {...form.getInputProps('durationMinutes')}
        />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: choices.length > 1 ? 2 : 1 }} spacing="sm">
        <Autocomplete
          label="Type"
          data={TYPE_SUGGESTIONS}
          openOnFocus={false}
          {...form.getInputProps('type')}
        />
        {choices.length > 1 && (
          <NativeSelect
            label="Counsellor"
            data={buildCounsellorOptions(choices)}
            {...form.getInputProps('counsellorId')}
          />
        )}
      </SimpleGrid>
    </>
  );
}

export function RecurrenceFields({ form }) {
  const lastDate = getLastOccurrenceDate(form.values);
  const hasLastDate = isValid(lastDate) && form.isValid('occurrenceCount');

  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
      <NativeSelect
        label="Repeats"
        data={REPEAT_OPTIONS}
        {...form.getInputProps('intervalWeeks')}
      />
      {form.values.intervalWeeks && (
        <NumberInput
          label="Number of sessions"
          description={hasLastDate && `The last is on ${formatDay(lastDate, Date.now())}.`}
          allowDecimal={false}
          allowNegative={false}
          hideControls
          {...form.getInputProps('occurrenceCount')}
        />
      )}
    </SimpleGrid>
  );
}

export function ScopeField(props) {
  return (
    <Radio.Group label="This is part of a series. Apply to" {...props}>
      <Stack gap="sm" mt={4}>
        <Radio value="single" label="Only this appointment" />
        <Radio value="following" label="This and later appointments" />
      </Stack>
    </Radio.Group>
  );
}
