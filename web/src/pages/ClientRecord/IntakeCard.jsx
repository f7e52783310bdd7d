import { Button, Card } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ClipboardList } from 'lucide-react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { QueryState } from '../../components/QueryState';
import { IntakeLinkModal } from '../IntakeForms/IntakeLinkModal';
import { describeIntakeForm, hasAnswers, INTAKE_STATUSES } from '../IntakeForms/intakeStatuses';
import { useIntakeForms } from '../IntakeForms/useIntakeForms';

/** The client's latest intake form, and the way to send a new one. */
export function IntakeCard({ client }) {
  const query = useIntakeForms(client.id);
  const [isCreatingLink, linkModal] = useDisclosure();

  return (
    <QueryState query={query} skeleton={<LoadingState rowCount={1} />}>
      {([form]) => (
        <Card p={0}>
          <ListRow
            to={form && hasAnswers(form) && `/intake-forms/${form.id}`}
            leading={<IconTile icon={ClipboardList} />}
            title={form ? INTAKE_STATUSES[form.status].label : 'Not sent yet'}
            subtitle={form ? describeIntakeForm(form) : 'Collects their details and consents'}
          />
          <Button variant="light" m="md" mt={4} onClick={linkModal.open}>
            New intake link
          </Button>
          {isCreatingLink && <IntakeLinkModal client={client} onClose={linkModal.close} />}
        </Card>
      )}
    </QueryState>
  );
}
