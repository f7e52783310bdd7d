import { Button, Card, Group, Stack, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { FileSpreadsheet, FileX } from 'lucide-react';
import { useState } from 'react';

import { importClients, previewImport } from '../../../../src/api/clientImports';
import { formatFileSize } from '../../../../src/utils/fileSize';
import { formatCount } from '../../../../src/utils/plural';
import { apiClient } from '../../apiClient';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useClientMutation } from '../../hooks/useClientMutation';
import { ColumnMapping } from './ColumnMapping';
import { DateOrderQuestion } from './DateOrderQuestion';
import { describeImportError, isFileError } from './importErrors';
import { RowPreview } from './RowPreview';

/** Returns what the user has to do before importing, or null. */
function findBlocker(preview) {
  if (preview.rows.length === 0) {
    return 'Choose the column that holds each client’s name.';
  }
  if (preview.ambiguousDate && !preview.dateOrder) {
    return 'Choose how the dates are written.';
  }
  return null;
}

export function ImportReview({ upload, onImported, onCancel }) {
  const [options, setOptions] = useState({});
  const query = useQuery({
    queryKey: ['importPreview', upload.id, options],
    queryFn: () => previewImport(apiClient, upload.content, options),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const save = useClientMutation({
    mutationFn: () => importClients(apiClient, upload.content, options),
    onSuccess: onImported,
  });

  if (query.isError && isFileError(query.error)) {
    return (
      <EmptyState
        role="alert"
        icon={FileX}
        color="danger"
        title="This file can’t be imported"
        message={describeImportError(query.error)}
        action={<Button onClick={onCancel}>Choose another file</Button>}
      />
    );
  }

  return (
    <>
      <Card p={0}>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={upload.name}
          subtitle={formatFileSize(upload.content.size)}
          trailing={
            <Button variant="subtle" onClick={onCancel}>
              Change file
            </Button>
          }
        />
      </Card>
      <QueryState query={query} skeleton={<LoadingState rowCount={6} />}>
        {preview => (
          <>
            <ColumnMapping preview={preview} options={options} onChange={setOptions} />
            {preview.ambiguousDate && (
              <DateOrderQuestion
                example={preview.ambiguousDate}
                value={options.dateOrder ?? preview.dateOrder}
                onChange={dateOrder => setOptions({ ...options, dateOrder })}
              />
            )}
            {!findBlocker(preview) && <RowPreview rows={preview.rows} />}
            <ImportBar preview={preview} isUpdating={query.isFetching} save={save} />
          </>
        )}
      </QueryState>
    </>
  );
}

function ImportBar({ preview, isUpdating, save }) {
  const blocker = findBlocker(preview);
  const readyCount = preview.rows.filter(row => row.outcome === 'ready').length;
  const skippedCount = preview.rows.length - readyCount;
  const summary =
    skippedCount > 0
      ? `${formatCount(skippedCount, 'row')} will be left out. You can fix the file and import it again without creating duplicates.`
      : 'Every row is ready.';

  return (
    <Stack gap="sm">
      {save.isError && <Notice color="danger">{describeImportError(save.error)}</Notice>}
      <Group gap="sm">
        <Text role="status" c="dimmed" flex="1 1 14rem">
          {isUpdating ? 'Updating the preview…' : (blocker ?? summary)}
        </Text>
        <Button
          w={{ base: '100%', sm: 'auto' }}
          disabled={isUpdating || Boolean(blocker) || readyCount === 0}
          loading={save.isPending}
          onClick={() => save.mutate()}
        >
          {blocker ? 'Import clients' : `Import ${formatCount(readyCount, 'client')}`}
        </Button>
      </Group>
    </Stack>
  );
}
