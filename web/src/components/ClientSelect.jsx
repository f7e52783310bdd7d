import { Select, Text } from '@mantine/core';
import { Search } from 'lucide-react';
import { useMemo } from 'react';
import { describeSearchResult, searchClients } from '../clientSearch';

const MAX_OPTION_COUNT = 30;

function filterOptions({ options, search }) {
  return searchClients(options, search).slice(0, MAX_OPTION_COUNT);
}

function renderOption({ option }) {
  return (
    <div>
      {option.fullName}
      <Text size="xs" opacity={0.85}>
        {option.status === 'closed' ? 'Closed file' : describeSearchResult(option)}
      </Text>
    </div>
  );
}

/** `clients` come from `useClients`. */
export function ClientSelect({ clients, ...selectProps }) {
  const options = useMemo(
    () => clients.map(client => ({ ...client, value: client.id, label: client.fullName })),
    [clients],
  );
  return (
    <Select
      label="Client"
      data={options}
      searchable
      selectFirstOptionOnChange
      filter={filterOptions}
      renderOption={renderOption}
      nothingFoundMessage="No client has that name"
      leftSection={<Search size={18} />}
      {...selectProps}
    />
  );
}
