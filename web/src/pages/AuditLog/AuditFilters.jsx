import { NativeSelect, TextInput } from '@mantine/core';
import { addDays } from 'date-fns/addDays';
import { ClientSelect } from '../../components/ClientSelect';
import { useClients } from '../../hooks/useClients';
import { buildCounsellorOptions, useCounsellors } from '../../hooks/useCounsellors';
import { parseCompleteDate } from '../../isoDates';
import classes from './AuditLog.module.css';
import { ACTIONS } from './auditText';

export const NO_FILTERS = { userId: '', clientId: '', action: '', from: '', to: '' };

const ACTION_OPTIONS = Object.entries(ACTIONS).map(([value, { label }]) => ({ value, label }));

export function buildApiFilter({ userId, clientId, action, from, to }) {
  const lastDay = parseCompleteDate(to);
  return {
    userId,
    clientId,
    action,
    startsAt: parseCompleteDate(from)?.toISOString(),
    endsAt: lastDay && addDays(lastDay, 1).toISOString(),
  };
}

export function AuditFilters({ params, onChange }) {
  const { data: counsellors = [] } = useCounsellors();
  const { data: clients = [] } = useClients();
  const isRangeReversed = parseCompleteDate(params.to) < parseCompleteDate(params.from);

  function getInputProps(name) {
    return {
      value: params[name] ?? '',
      onChange: event => onChange({ [name]: event.target.value }),
    };
  }

  return (
    <div role="search" aria-label="Filters" className={classes.filters}>
      <NativeSelect
        label="Person"
        data={[{ value: '', label: 'Anyone' }, ...buildCounsellorOptions(counsellors)]}
        {...getInputProps('userId')}
      />
      <NativeSelect
        label="Action"
        data={[{ value: '', label: 'Any action' }, ...ACTION_OPTIONS]}
        {...getInputProps('action')}
      />
      <ClientSelect
        className={classes.clientFilter}
        clients={clients}
        placeholder="Any client"
        clearable
        clearButtonProps={{ 'aria-label': 'Clear client', 'aria-hidden': false, tabIndex: 0 }}
        value={params.clientId ?? null}
        onChange={clientId => onChange({ clientId })}
      />
      <TextInput type="date" label="From" {...getInputProps('from')} />
      <TextInput
        type="date"
        label="To"
        error={isRangeReversed && 'This is before the From date.'}
        {...getInputProps('to')}
      />
    </div>
  );
}
