import { Button, Checkbox, Radio, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';

import { exportClientRecord } from '../../../../src/api/exports';
import { apiClient } from '../../apiClient';
import { FormActions } from '../../components/FormActions';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { downloadBlob } from '../../download';
import { getErrorMessage } from '../../errors';
import { showSuccess } from '../../notifications';
import { getToday } from '../Clients/clientDetails';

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
      downloadBlob(blob, `client-record-${getToday()}.${format}`);
      onClose();
      showSuccess('Record exported');
    },
  });

  return (
    <FormModal opened onClose={onClose} title="Export record" size="lg">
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
            <Notice color="danger">{getErrorMessage(exportRecord.error)}</Notice>
          )}
        </Stack>
        <FormActions>
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            leftSection={<Download size={18} />}
            loading={exportRecord.isPending}
          >
            Download
          </Button>
        </FormActions>
      </form>
    </FormModal>
  );
}
