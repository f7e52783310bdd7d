import { Checkbox, Radio, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';

import { exportClientRecord } from '../../../../src/api/exports';
import { apiClient } from '../../apiClient';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { downloadBlob } from '../../download';
import { getErrorMessage } from '../../errors';
import { formatToday } from '../../isoDates';
import { showSuccess } from '../../notifications';

function describeExportError(error, client) {
  if (error.code !== 'document_unreadable') {
    return getErrorMessage(error);
  }
  const document = client.documents.find(({ id }) => id === error.details.documentId);
  const name = document ? `“${document.title}”` : 'One of the documents';
  return `${name} is missing or damaged on the server, so nothing was exported. Ask whoever runs your Stillnote server to restore it. The PDF export still works.`;
}

export function ExportModal({ client, onClose }) {
  const form = useForm({
    initialValues: {
      format: 'pdf',
      startsOn: '',
      endsOn: '',
      includesTranscripts: false,
    },
    validate: {
      endsOn: (endsOn, { startsOn }) =>
        endsOn && endsOn < startsOn ? 'This is before the first day.' : null,
    },
  });
  const exportRecord = useMutation({
    mutationFn: values =>
      exportClientRecord(apiClient, client.id, {
        ...values,
        startsOn: values.startsOn || null,
        endsOn: values.endsOn || null,
      }),
    onSuccess: (blob, { format }) => {
      downloadBlob(blob, `client-record-${formatToday()}.${format}`);
      onClose();
      showSuccess('Record exported.');
    },
  });

  return (
    <FormModal onClose={onClose} title="Export record" size="lg">
      <form onSubmit={form.onSubmit(values => exportRecord.mutate(values))}>
        <Stack gap="lg">
          <Radio.Group label="Format" {...form.getInputProps('format')}>
            <Stack gap="sm" mt={4}>
              <Radio
                value="pdf"
                label="PDF"
                description="Profile, consents, appointments and approved summaries, ready to print"
                data-autofocus
              />
              <Radio
                value="zip"
                label="ZIP"
                description="The PDF, every document, and the same record as JSON for another system"
              />
            </Stack>
          </Radio.Group>
          <div>
            <SimpleGrid cols={{ base: 1, xs: 2 }}>
              <TextInput type="date" label="First day" {...form.getInputProps('startsOn')} />
              <TextInput type="date" label="Last day" {...form.getInputProps('endsOn')} />
            </SimpleGrid>
            <Text size="sm" c="dimmed" mt={6}>
              Leave both empty for the whole record.
            </Text>
          </div>
          <Checkbox
            label="Include transcripts"
            description="The full text of each approved session. It may mention other people."
            {...form.getInputProps('includesTranscripts', { type: 'checkbox' })}
          />
          <Notice>
            The exported file isn’t encrypted, so store and send it with care. This export is
            recorded in the audit log.
          </Notice>
          {exportRecord.isError && (
            <Notice color="danger">{describeExportError(exportRecord.error, client)}</Notice>
          )}
        </Stack>
        <SubmitActions label="Download" mutation={exportRecord} onCancel={onClose} />
      </form>
    </FormModal>
  );
}
