import { Button } from '@mantine/core';
import { CircleCheck, FileSpreadsheet } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { v4 as createUuid } from 'uuid';

import { MAX_UPLOAD_BYTES } from '../../../../src/api/clientAdmin';
import { formatCount } from '../../../../src/utils/plural';
import { EmptyState } from '../../components/EmptyState';
import { FileDropzone } from '../../components/FileDropzone';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { describeImportError } from './importErrors';
import { ImportReview } from './ImportReview';

export function ImportPage() {
  const [upload, setUpload] = useState(null);
  const [fileError, setFileError] = useState(null);
  const [result, setResult] = useState(null);

  async function selectFile(file) {
    if (file.size > MAX_UPLOAD_BYTES) {
      setFileError({ code: 'body_too_large' });
      return;
    }
    try {
      // A copy, so that what is imported is what was previewed even if the file changes on disk.
      const content = new Blob([await file.arrayBuffer()]);
      setUpload({ id: createUuid(), name: file.name, content });
      setFileError(null);
    } catch {
      setFileError({ code: 'file_unreadable' });
    }
  }

  function renderStep() {
    if (result) {
      return <ImportResult result={result} />;
    }
    if (upload) {
      return (
        <ImportReview upload={upload} onImported={setResult} onCancel={() => setUpload(null)} />
      );
    }
    return (
      <>
        {fileError && <Notice color="danger">{describeImportError(fileError)}</Notice>}
        <FileDropzone
          icon={FileSpreadsheet}
          title="Drop a CSV file here"
          hint="Export your client list from your old system or a spreadsheet, with one client on each row. Up to 20,000 rows."
          accept=".csv,.tsv,.txt"
          onSelect={selectFile}
        />
      </>
    );
  }

  return (
    <Page
      title="Import clients"
      subtitle={!result && 'Nothing is saved until you’ve checked the preview.'}
      back={{ to: '/clients', label: 'Clients' }}
    >
      {renderStep()}
    </Page>
  );
}

function ImportResult({ result: { importedCount, skippedCount } }) {
  const skippedText = skippedCount > 0 ? `We left out ${formatCount(skippedCount, 'row')}. ` : '';
  return (
    <EmptyState
      role="status"
      icon={CircleCheck}
      color="success"
      title={`${formatCount(importedCount, 'client')} imported`}
      message={`${skippedText}Consents aren’t imported, so record them or send an intake form before a first session.`}
      action={
        <Button component={Link} to="/clients">
          Go to clients
        </Button>
      }
    />
  );
}
