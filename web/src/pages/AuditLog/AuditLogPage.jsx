import { Button, Text } from '@mantine/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { Download, SearchX } from 'lucide-react';
import { exportAuditLog, fetchAuditLogPage } from '../../../../src/api/auditLog';
import { formatCount } from '../../../../src/utils/plural';
import { apiClient } from '../../apiClient';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { NextPageButton } from '../../components/NextPageButton';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { downloadBlob } from '../../download';
import { getErrorMessage } from '../../errors';
import { useSearchParamState } from '../../hooks/useSearchParamState';
import { formatToday } from '../../isoDates';
import { showError } from '../../notifications';
import { AuditEvents } from './AuditEvents';
import { AuditFilters, buildApiFilter, NO_FILTERS } from './AuditFilters';

function EventPages({ query, onClearFilters }) {
  const events = query.data.pages.flatMap(page => page.events);

  if (events.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No events match"
        message="Try a wider date range, or fewer filters."
        action={
          <Button variant="light" onClick={onClearFilters}>
            Show all events
          </Button>
        }
      />
    );
  }
  return (
    <>
      <AuditEvents events={events} />
      <NextPageButton query={query}>Show older events</NextPageButton>
      {!query.hasNextPage && (
        <Text size="sm" c="dimmed" ta="center">
          {formatCount(events.length, 'event')} in all
        </Text>
      )}
    </>
  );
}

export function AuditLogPage() {
  const [params, updateParams] = useSearchParamState();
  const filter = buildApiFilter(params);

  const eventsQuery = useInfiniteQuery({
    queryKey: ['auditLog', filter],
    queryFn: ({ pageParam }) => fetchAuditLogPage(apiClient, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    // Otherwise a return to this page would fetch every loaded page again.
    gcTime: 0,
  });
  const csvExport = useMutation({
    mutationFn: () => exportAuditLog(apiClient, filter),
    onSuccess: blob => downloadBlob(blob, `audit-log-${formatToday()}.csv`),
    onError: error => showError(getErrorMessage(error)),
  });

  return (
    <Page
      title="Audit log"
      subtitle="Every view, edit, approval and export. Entries can’t be changed or removed."
      actions={
        <Button
          variant="light"
          leftSection={<Download size={18} />}
          loading={csvExport.isPending}
          onClick={() => csvExport.mutate()}
        >
          Export CSV
        </Button>
      }
    >
      <AuditFilters params={params} onChange={updateParams} />
      <TimeZoneNote />
      <QueryState query={eventsQuery} skeleton={<LoadingState rowCount={8} />}>
        {() => <EventPages query={eventsQuery} onClearFilters={() => updateParams(NO_FILTERS)} />}
      </QueryState>
    </Page>
  );
}
