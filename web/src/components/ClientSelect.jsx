import { Select } from '@mantine/core';
import { Search } from 'lucide-react';
import { normalizeSearchText } from '../../../src/utils/search';

const MAX_OPTION_COUNT = 30;

function filterOptions({ options, search }) {
  const searchText = normalizeSearchText(search.trim());
  return options
    .filter(option => normalizeSearchText(option.label).includes(searchText))
    .slice(0, MAX_OPTION_COUNT);
}

export function ClientSelect({ clients, ...selectProps }) {
  return (
    <Select
      label="Client"
      data={clients.map(({ id, fullName }) => ({ value: id, label: fullName }))}
      searchable
      selectFirstOptionOnChange
      filter={filterOptions}
      nothingFoundMessage="No client has that name"
      leftSection={<Search size={18} />}
      {...selectProps}
    />
  );
}
