import { ActionIcon, Button, Card, Group, Stack, TextInput } from '@mantine/core';
import { hasLength, matches, useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ArrowUp, Plus, Trash2 } from 'lucide-react';
import { replaceCrisisLines } from '../../../../src/api/team';
import { apiClient } from '../../apiClient';
import { Notice } from '../../components/Notice';
import { UnsavedChangesPrompt } from '../../components/UnsavedChangesPrompt';
import { getErrorMessage } from '../../errors';
import { PRACTICE_QUERY_KEY } from '../../hooks/usePractice';
import { showSuccess } from '../../notifications';
import classes from './CrisisLinesForm.module.css';

const MAX_LINE_COUNT = 20;
const RULES = {
  lines: {
    label: hasLength({ min: 1, max: 200 }, 'Enter the service’s name.'),
    phone: matches(/^\s*\+?([ ()-]*\d){3,}\s*$/, 'Enter a number, like 13 11 14.'),
  },
};

function LineFields({ form, index }) {
  const { lines } = form.values;
  const name = lines[index].label || `line ${index + 1}`;

  return (
    <div className={classes.line}>
      <TextInput
        className={classes.name}
        aria-label={`Name of line ${index + 1}`}
        label={index === 0 && 'Service'}
        placeholder="Service"
        autoFocus={lines[index].isNew}
        {...form.getInputProps(`lines.${index}.label`)}
      />
      <TextInput
        type="tel"
        aria-label={`Phone number of line ${index + 1}`}
        label={index === 0 && 'Phone number'}
        placeholder="Phone number"
        maxLength={30}
        {...form.getInputProps(`lines.${index}.phone`)}
      />
      <Group gap={0} wrap="nowrap" className={classes.actions}>
        <ActionIcon
          color="neutral"
          aria-label={`Move ${name} up`}
          className={index === 0 ? classes.unavailable : undefined}
          onClick={() => form.reorderListItem('lines', { from: index, to: index - 1 })}
        >
          <ArrowUp size={18} />
        </ActionIcon>
        <ActionIcon
          color="neutral"
          aria-label={`Remove ${name}`}
          className={lines.length === 1 ? classes.unavailable : undefined}
          onClick={() => form.removeListItem('lines', index)}
        >
          <Trash2 size={18} />
        </ActionIcon>
      </Group>
    </div>
  );
}

export function CrisisLinesForm({ crisisLines }) {
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { lines: crisisLines.map((line, index) => ({ ...line, key: index })) },
    validate: RULES,
  });
  const hasChanges = JSON.stringify(form.values) !== JSON.stringify(form.getInitialValues());

  const save = useMutation({
    mutationFn: ({ lines }) =>
      replaceCrisisLines(
        apiClient,
        lines.map(({ label, phone }) => ({ label, phone })),
      ),
    onSuccess: (practice, values) => {
      queryClient.setQueryData(PRACTICE_QUERY_KEY, practice);
      form.resetDirty(values);
      showSuccess('Crisis lines saved. Phones get them at their next sync.');
    },
  });

  function addLine() {
    form.insertListItem('lines', { label: '', phone: '', key: randomId(), isNew: true });
  }

  return (
    <Card component="form" noValidate onSubmit={form.onSubmit(values => save.mutate(values))}>
      <Stack gap="sm">
        {form.values.lines.map(({ key }, index) => (
          <LineFields key={key} form={form} index={index} />
        ))}
        {save.isError && <Notice color="danger">{getErrorMessage(save.error)}</Notice>}
        <Group justify="space-between" gap="sm" mt="xs">
          <Button
            variant="light"
            leftSection={<Plus size={18} />}
            disabled={form.values.lines.length >= MAX_LINE_COUNT}
            onClick={addLine}
          >
            Add a line
          </Button>
          <Button type="submit" loading={save.isPending}>
            Save crisis lines
          </Button>
        </Group>
      </Stack>
      {hasChanges && <UnsavedChangesPrompt />}
    </Card>
  );
}
