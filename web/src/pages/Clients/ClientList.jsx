import { Badge, Card, Group, SegmentedControl, Stack, Text, TextInput } from '@mantine/core';
import { Search, SearchX, Users } from 'lucide-react';

import { formatCount } from '../../../../src/utils/plural';
import { describeSearchResult, searchClients } from '../../clientSearch';
import { EmptyState } from '../../components/EmptyState';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { Pager } from '../../components/Pager';
import { useHistoryEntryState } from '../../hooks/useHistoryEntryState';

const PAGE_SIZE = 50;
const INITIAL_FILTER = { searchText: '', status: 'active', pageIndex: 0 };

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'closed', label: 'Closed' },
];

export function ClientList({ clients }) {
  const [filter, setFilter] = useHistoryEntryState(INITIAL_FILTER);
  const { searchText, status, pageIndex } = filter;

  // A search covers closed files too, so that a returning client is found rather than added twice.
  const isSearching = searchText.trim() !== '';
  const matches = isSearching
    ? searchClients(clients, searchText)
    : clients.filter(client => client.status === status);
  const start = pageIndex * PAGE_SIZE;

  function changePage(nextPageIndex) {
    setFilter({ ...filter, pageIndex: nextPageIndex });
    window.scrollTo(0, 0);
  }

  return (
    <Stack>
      <Group gap="sm">
        <TextInput
          type="search"
          aria-label="Search by name"
          placeholder="Search by name"
          autoComplete="off"
          leftSection={<Search size={18} />}
          flex="1 1 20rem"
          maw={{ sm: 420 }}
          value={searchText}
          onChange={event => setFilter({ status, searchText: event.target.value, pageIndex: 0 })}
        />
        {!isSearching && (
          <SegmentedControl
            aria-label="Status"
            data={STATUS_OPTIONS}
            value={status}
            onChange={nextStatus => setFilter({ ...INITIAL_FILTER, status: nextStatus })}
          />
        )}
        <Text role="status" size="sm" c="dimmed" ml="auto">
          {formatCount(matches.length, 'client')}
        </Text>
      </Group>
      {matches.length === 0 ? (
        <NoMatches isSearching={isSearching} status={status} />
      ) : (
        <Card p={0}>
          {matches.slice(start, start + PAGE_SIZE).map(client => (
            <ListRow
              key={client.id}
              to={`/clients/${client.id}`}
              leading={<InitialsAvatar name={client.fullName} />}
              title={client.fullName}
              subtitle={describeSearchResult(client)}
              trailing={client.status === 'closed' && <Badge color="neutral">Closed</Badge>}
            />
          ))}
        </Card>
      )}
      <Pager
        pageIndex={pageIndex}
        pageSize={PAGE_SIZE}
        itemCount={matches.length}
        onChange={changePage}
      />
    </Stack>
  );
}

function NoMatches({ isSearching, status }) {
  return isSearching ? (
    <EmptyState
      icon={SearchX}
      title="No one by that name"
      message="We looked in active and closed files. Check the spelling, or try part of the name."
    />
  ) : (
    <EmptyState
      icon={Users}
      title={`No ${status} clients`}
      message="You can close or reopen a file from the client’s profile."
    />
  );
}
