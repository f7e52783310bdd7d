import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, Upload, Users } from 'lucide-react';
import { Link } from 'react-router';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useClients } from '../../hooks/useClients';
import { ClientFormModal } from './ClientFormModal';
import { ClientList } from './ClientList';

export function ClientsPage() {
  const query = useClients();
  const [isCreating, creation] = useDisclosure();

  return (
    <Page
      title="Clients"
      actions={
        <>
          <Button
            component={Link}
            to="/clients/import"
            variant="light"
            leftSection={<Upload size={18} />}
          >
            Import
          </Button>
          <Button leftSection={<Plus size={18} />} onClick={creation.open}>
            New client
          </Button>
        </>
      }
    >
      <QueryState query={query} skeleton={<LoadingState rowCount={8} />}>
        {clients =>
          clients.length > 0 ? (
            <ClientList clients={clients} />
          ) : (
            <EmptyState
              icon={Users}
              title="No clients yet"
              message="Add your first client, or import a list from the system you used before."
            />
          )
        }
      </QueryState>
      {isCreating && <ClientFormModal onClose={creation.close} />}
    </Page>
  );
}
