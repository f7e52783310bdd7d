import { Button } from '@mantine/core';
import { FormActions } from './FormActions';

/** Cancel, and a submit button that is busy while `mutation` is pending. */
export function SubmitActions({ label, mutation, onCancel }) {
  return (
    <FormActions>
      <Button variant="default" onClick={onCancel}>
        Cancel
      </Button>
      <Button type="submit" loading={mutation.isPending}>
        {label}
      </Button>
    </FormActions>
  );
}
