import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import { Link, useNavigate, useParams } from 'react-router';

import { acceptIntakeForm, dismissIntakeForm, fetchIntakeForm } from '../../../../src/api/intake';
import { formatDate, formatDayAndTime } from '../../../../src/utils/dates';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { getErrorMessage } from '../../errors';
import { useClientMutation } from '../../hooks/useClientMutation';
import { showError, showSuccess } from '../../notifications';
import { IntakeAnswers } from './IntakeAnswers';

export function IntakeReviewPage() {
  const { formId } = useParams();
  const query = useQuery({
    queryKey: ['intakeForms', formId],
    queryFn: () => fetchIntakeForm(apiClient, formId),
  });
  const form = query.data;

  return (
    <Page
      title={form?.client.fullName ?? 'Intake form'}
      documentTitle="Intake form"
      subtitle={form && `Intake form · ${formatDayAndTime(form.submittedAt, Date.now())}`}
      back={{ to: '/intake-forms', label: 'Intake forms' }}
      actions={form && <ReviewActions form={form} />}
    >
      <QueryState query={query} skeleton={<LoadingState rowCount={6} />}>
        {() => (
          <>
            <StatusNotice form={form} />
            <IntakeAnswers form={form} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

function StatusNotice({ form }) {
  switch (form.status) {
    case 'accepted':
      return (
        <Notice color="success">
          Accepted {formatDate(form.closedAt)}. A copy is in the client’s documents.
        </Notice>
      );
    case 'dismissed':
      return (
        <Notice>Dismissed {formatDate(form.closedAt)}. The client’s file wasn’t changed.</Notice>
      );
    default:
      return (
        <Notice>
          Accepting updates the client’s details, records these consents, and files a PDF in their
          documents.
        </Notice>
      );
  }
}

function ReviewActions({ form }) {
  const navigate = useNavigate();
  const [isDismissing, dismissal] = useDisclosure();
  const clientPath = `/clients/${form.client.id}`;
  const accept = useClientMutation({
    mutationFn: () => acceptIntakeForm(apiClient, form.id),
    onSuccess: () => {
      showSuccess('Intake form accepted.');
      navigate(clientPath);
    },
    onError: error => showError(getErrorMessage(error)),
  });
  const dismiss = useClientMutation({
    mutationFn: () => dismissIntakeForm(apiClient, form.id),
  });

  if (form.status !== 'received') {
    return (
      <Button component={Link} to={clientPath} variant="light">
        Open client file
      </Button>
    );
  }
  return (
    <>
      <Button variant="default" onClick={dismissal.open}>
        Dismiss
      </Button>
      <Button
        leftSection={<Check size={18} />}
        loading={accept.isPending}
        onClick={() => accept.mutate()}
      >
        Accept form
      </Button>
      {isDismissing && (
        <ConfirmModal
          title="Dismiss this form?"
          confirmLabel="Dismiss form"
          cancelLabel="Keep form"
          mutation={dismiss}
          onClose={dismissal.close}
        >
          Do this if the wrong person filled it in. The client’s file stays as it is, and the form
          can’t be accepted later.
        </ConfirmModal>
      )}
    </>
  );
}
