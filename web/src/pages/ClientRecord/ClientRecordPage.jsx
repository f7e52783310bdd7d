import { Button, Tabs } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { CalendarPlus, Download } from 'lucide-react';
import { Link, Navigate, useNavigate, useParams } from 'react-router';

import { fetchClientFile } from '../../../../src/api/clients';
import { describeClient } from '../../../../src/utils/clients';
import { apiClient } from '../../apiClient';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import classes from './ClientRecordPage.module.css';
import { ConsentsTab } from './ConsentsTab';
import { DocumentsTab } from './DocumentsTab';
import { ExportModal } from './ExportModal';
import { ProfileTab } from './ProfileTab';
import { SummariesTab } from './SummariesTab';

const TABS = [
  { value: 'profile', label: 'Profile', Panel: ProfileTab },
  { value: 'consents', label: 'Consents', Panel: ConsentsTab },
  { value: 'documents', label: 'Documents', Panel: DocumentsTab },
  { value: 'summaries', label: 'Summaries', Panel: SummariesTab },
];

export function ClientRecordPage() {
  const { clientId, tab = 'profile' } = useParams();
  const navigate = useNavigate();
  const query = useQuery({
    queryKey: ['clients', clientId],
    queryFn: () => fetchClientFile(apiClient, clientId),
  });
  const client = query.data;

  if (!TABS.some(({ value }) => value === tab)) {
    return <Navigate to={`/clients/${clientId}`} replace />;
  }

  return (
    <Page
      title={client?.fullName ?? 'Client'}
      documentTitle="Client"
      subtitle={client && describeClient(client, Date.now())}
      back={{ to: '/clients', label: 'Clients' }}
      actions={client && <RecordActions client={client} />}
    >
      {client?.status === 'closed' && (
        <Notice>This file is closed. You can reopen it from Profile.</Notice>
      )}
      <QueryState query={query} skeleton={<LoadingState rowCount={6} />}>
        {() => (
          <Tabs
            value={tab}
            onChange={value => navigate(`/clients/${clientId}/${value}`, { replace: true })}
            keepMounted={false}
            classNames={{ tab: classes.tab }}
          >
            <Tabs.List aria-label="Client file" mb="lg">
              {TABS.map(({ value, label }) => (
                <Tabs.Tab key={value} value={value}>
                  {label}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            {TABS.map(({ value, Panel }) => (
              <Tabs.Panel key={value} value={value}>
                <Panel client={client} />
              </Tabs.Panel>
            ))}
          </Tabs>
        )}
      </QueryState>
    </Page>
  );
}

function RecordActions({ client }) {
  const [isExporting, exportModal] = useDisclosure();
  return (
    <>
      <Button variant="light" leftSection={<Download size={18} />} onClick={exportModal.open}>
        Export
      </Button>
      {client.status === 'active' && (
        <Button
          component={Link}
          to={`/calendar?bookClientId=${client.id}`}
          leftSection={<CalendarPlus size={18} />}
        >
          Book a session
        </Button>
      )}
      {isExporting && <ExportModal client={client} onClose={exportModal.close} />}
    </>
  );
}
