import { Card, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { FileUp } from 'lucide-react';

import { uploadDocument } from '../../../../src/api/clientAdmin';
import { formatFileSize } from '../../../../src/utils/fileSize';
import { apiClient } from '../../apiClient';
import { FormModal } from '../../components/FormModal';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SubmitActions } from '../../components/SubmitActions';
import { getErrorMessage } from '../../errors';
import { useClientMutation } from '../../hooks/useClientMutation';
import { showSuccess } from '../../notifications';

const MAX_TITLE_LENGTH = 200;

const ERROR_MESSAGES = {
  unsupported_document:
    'This isn’t a PDF, JPEG, PNG or WebP file. Open it and save or export it as one of those.',
  damaged_document: 'This file is damaged or incomplete. Download or scan it again.',
  password_protected_document:
    'This PDF needs a password. Open it and save a copy without one; Stillnote encrypts it for you.',
  image_too_large: 'This image has more than 64 megapixels. Save a smaller copy.',
};

function suggestTitle(file) {
  return file.name.replace(/\.\w+$/, '').slice(0, MAX_TITLE_LENGTH);
}

export function UploadModal({ client, file, onClose }) {
  const form = useForm({
    initialValues: { title: suggestTitle(file) },
    validate: { title: isNotEmpty('Enter a title.') },
  });
  const upload = useClientMutation({
    mutationFn: ({ title }) => uploadDocument(apiClient, client.id, { title, file }),
    onSuccess: () => {
      onClose();
      showSuccess('Document added.');
    },
  });

  return (
    <FormModal
      onClose={onClose}
      title={`Add to ${client.fullName}’s file`}
      isDirty={form.isDirty()}
    >
      <form onSubmit={form.onSubmit(values => upload.mutate(values))}>
        <Stack>
          <Card p={0}>
            <ListRow
              leading={<IconTile icon={FileUp} />}
              title={file.name}
              subtitle={formatFileSize(file.size)}
            />
          </Card>
          <TextInput
            label="Title"
            description="A document stays in the record once it is added."
            maxLength={MAX_TITLE_LENGTH}
            autoComplete="off"
            data-autofocus
            {...form.getInputProps('title')}
          />
          {upload.isError && (
            <Notice color="danger">{getErrorMessage(upload.error, ERROR_MESSAGES)}</Notice>
          )}
        </Stack>
        <SubmitActions label="Add document" mutation={upload} onCancel={onClose} />
      </form>
    </FormModal>
  );
}
