import { Button, Card, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';

import { submitIntakeAnswers } from '../../../../src/api/intake';
import { CONSENT_KINDS } from '../../../../src/utils/consents';
import { apiClient } from '../../apiClient';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { UnsavedChangesPrompt } from '../../components/UnsavedChangesPrompt';
import { getErrorMessage } from '../../errors';
import {
  DETAIL_VALIDATORS,
  focusFirstError,
  MAX_DETAIL_LENGTHS,
  showFieldErrors,
  validatePhone,
} from '../Clients/clientDetails';
import { PersonFields } from '../Clients/PersonFields';
import { ConsentQuestion } from './ConsentQuestion';
import { UrgentHelp } from './UrgentHelp';

const MAX_RELATIONSHIP_LENGTH = 100;
const MAX_REASON_LENGTH = 5000;

const ERROR_MESSAGES = {
  offline:
    'Your form wasn’t sent. Your answers are still here: check your connection and try again.',
  intake_link_used: 'The practice already has a form from this link, so nothing more was sent.',
  intake_link_expired:
    'This link has just expired. Copy anything you’d like to keep, and ask the practice for a new one.',
};

function mapConsentKinds(getValue) {
  return Object.fromEntries(CONSENT_KINDS.map(kind => [kind, getValue(kind)]));
}

export function IntakeForm({ token, blankForm, onSent }) {
  const form = useForm({
    initialValues: {
      fullName: '',
      dateOfBirth: '',
      pronouns: '',
      phone: '',
      email: '',
      emergencyName: '',
      emergencyRelationship: '',
      emergencyPhone: '',
      reason: '',
      consents: mapConsentKinds(() => ''),
    },
    validate: {
      ...DETAIL_VALIDATORS,
      emergencyPhone: validatePhone,
      reason: reason =>
        reason.length > MAX_REASON_LENGTH
          ? 'This is over 5,000 characters. You can share the rest in your session.'
          : null,
      consents: mapConsentKinds(() => answer => (answer ? null : 'Please choose yes or no.')),
    },
  });

  const submit = useMutation({
    mutationFn: values =>
      submitIntakeAnswers(apiClient, token, {
        ...values,
        dateOfBirth: values.dateOfBirth || null,
        consents: mapConsentKinds(kind => values.consents[kind] === 'yes'),
      }),
    onSuccess: onSent,
    onError: error => showFieldErrors(form, error),
  });

  return (
    <form
      onSubmit={form.onSubmit(
        values => submit.mutate(values),
        errors => focusFirstError(form, errors),
      )}
    >
      <Stack gap="xl">
        <UrgentHelp crisisLines={blankForm.crisisLines} />
        <Section title="About you">
          <Card>
            <Stack>
              <PersonFields form={form} isOwnDetails />
            </Stack>
          </Card>
        </Section>
        <Section
          title="Emergency contact"
          description="Someone the practice can call if they are worried about your safety."
        >
          <Card>
            <Stack>
              <TextInput
                label="Their name"
                maxLength={MAX_DETAIL_LENGTHS.fullName}
                autoComplete="off"
                {...form.getInputProps('emergencyName')}
              />
              <SimpleGrid cols={{ base: 1, xs: 2 }}>
                <TextInput
                  label="How you know them"
                  maxLength={MAX_RELATIONSHIP_LENGTH}
                  autoComplete="off"
                  {...form.getInputProps('emergencyRelationship')}
                />
                <TextInput
                  label="Their phone"
                  type="tel"
                  maxLength={MAX_DETAIL_LENGTHS.phone}
                  autoComplete="off"
                  {...form.getInputProps('emergencyPhone')}
                />
              </SimpleGrid>
            </Stack>
          </Card>
        </Section>
        <Section title="In your own words">
          <Card>
            <Textarea
              label="What brings you to counselling?"
              description="Share as much or as little as you like."
              autosize
              minRows={5}
              {...form.getInputProps('reason')}
            />
          </Card>
        </Section>
        <Section
          title="Your choices"
          description="Each one is separate, and you can change your mind at any time by telling your counsellor."
        >
          {blankForm.consentStatements.map(statement => (
            <ConsentQuestion
              key={statement.kind}
              statement={statement}
              {...form.getInputProps(`consents.${statement.kind}`)}
            />
          ))}
        </Section>
        <Stack>
          {submit.isError && (
            <Notice color="danger">{getErrorMessage(submit.error, ERROR_MESSAGES)}</Notice>
          )}
          <Button type="submit" h={52} loading={submit.isPending}>
            Send form
          </Button>
        </Stack>
      </Stack>
      {form.isDirty() && <UnsavedChangesPrompt />}
    </form>
  );
}
