import { Button, Card, Stack } from '@mantine/core';
import { ExternalLink, FileText, FileUp, Image } from 'lucide-react';
import { useState } from 'react';

import { MAX_UPLOAD_BYTES } from '../../../../src/api/clientAdmin';
import { getDocumentContentPath } from '../../../../src/api/documents';
import { formatDate } from '../../../../src/utils/dates';
import { formatFileSize } from '../../../../src/utils/fileSize';
import { FileDropzone } from '../../components/FileDropzone';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { UploadModal } from './UploadModal';

export function DocumentsTab({ client }) {
  const [file, setFile] = useState(null);
  const isTooLarge = file?.size > MAX_UPLOAD_BYTES;
  const hasDocuments = client.documents.length > 0;

  return (
    <Stack>
      {hasDocuments && (
        <Card p={0}>
          {client.documents.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Card>
      )}
      {isTooLarge && (
        <Notice color="danger">
          That file is larger than 25 MB. Scan it at a lower resolution, or split it into parts.
        </Notice>
      )}
      <FileDropzone
        icon={FileUp}
        title={hasDocuments ? 'Add a document' : 'No documents yet'}
        hint="Drop a referral, letter or scan here. PDF, JPEG, PNG or WebP, up to 25 MB."
        accept="application/pdf,image/jpeg,image/png,image/webp"
        onSelect={setFile}
      />
      {file && !isTooLarge && (
        <UploadModal client={client} file={file} onClose={() => setFile(null)} />
      )}
    </Stack>
  );
}

function DocumentRow({ document }) {
  const isImage = document.mimeType.startsWith('image/');
  const facts = [formatDate(document.uploadedAt), formatFileSize(document.sizeBytes)];
  return (
    <ListRow
      leading={<IconTile icon={isImage ? Image : FileText} />}
      title={document.title}
      subtitle={facts.join(' · ')}
      trailing={
        <Button
          component="a"
          href={getDocumentContentPath(document.id)}
          target="_blank"
          aria-label={`Open ${document.title} in a new tab`}
          variant="subtle"
          rightSection={<ExternalLink size={16} />}
        >
          Open
        </Button>
      }
    />
  );
}
