import { Badge, Card, Grid, Stack, Text } from '@mantine/core';

import { CONSENT_LABELS } from '../../../../src/utils/consents';
import { DetailList } from '../../components/DetailList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { CONSENT_ICONS } from '../../consentIcons';
import { DETAIL_LABELS, formatDetail } from '../Clients/clientDetails';

const EFFECT_DESCRIPTIONS = {
  grant: 'Will be recorded, with no expiry',
  revoke: 'Their current consent will be revoked',
  none: 'Nothing will be recorded',
  superseded: 'Changed on their file since. That change stays.',
};

export function IntakeAnswers({ form }) {
  const { submission, currentProfile, consentEffects } = form;
  const isAwaitingReview = form.status === 'received';

  const details = Object.entries(DETAIL_LABELS).map(([field, label]) => {
    const value = formatDetail(submission.profile, field);
    const currentValue = formatDetail(currentProfile, field);
    const note = isAwaitingReview && currentValue && currentValue !== value && (
      <Text size="sm" fw={600} c={value ? 'warning' : 'dimmed'}>
        {value ? 'Replaces' : 'Keeps'} {currentValue}
      </Text>
    );
    return { label, value, note };
  });

  return (
    <Grid gap="lg">
      <Grid.Col span={{ base: 12, lg: 7 }}>
        <Stack gap="lg">
          <Section title="What brings them">
            <Card p="md">
              <UserText c={submission.reason ? undefined : 'dimmed'}>
                {submission.reason || 'Not answered'}
              </UserText>
            </Card>
          </Section>
          <Section title="Details">
            <DetailList items={details} />
          </Section>
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 5 }}>
        <Section title="Consents">
          <Card p={0}>
            {submission.consents.map(({ kind, isAgreed }) => (
              <ListRow
                key={kind}
                leading={<IconTile icon={CONSENT_ICONS[kind]} />}
                title={CONSENT_LABELS[kind]}
                subtitle={isAwaitingReview && EFFECT_DESCRIPTIONS[consentEffects[kind]]}
                trailing={
                  <Badge color={isAgreed ? 'success' : 'warning'}>
                    {isAgreed ? 'Agreed' : 'Not agreed'}
                  </Badge>
                }
              />
            ))}
          </Card>
        </Section>
      </Grid.Col>
    </Grid>
  );
}
