import { Accordion, Badge, Group, Stack, Text, Title } from '@mantine/core';
import { BadgeCheck } from 'lucide-react';

import { formatDay, formatDayAndTime } from '../../../../src/utils/dates';
import { formatCount } from '../../../../src/utils/plural';
import { getAnswerLabel, getRatingTone, RISK_ITEMS } from '../../../../src/utils/risk';
import { SECTIONS } from '../../../../src/utils/sections';
import { UserText } from '../../components/UserText';
import classes from './SummaryItem.module.css';

export function SummaryItem({ summary }) {
  const { riskScreen, sections, addenda, approvedBy } = summary;
  const facts = [
    summary.appointmentType,
    approvedBy.displayName,
    addenda.length > 0 && formatCount(addenda.length, 'addendum', 'addenda'),
  ];

  return (
    <Accordion.Item value={summary.id}>
      <Accordion.Control>
        <Group component="span" justify="space-between" wrap="nowrap" pr="sm">
          <span>
            <Text span display="block" fw={800}>
              {formatDay(summary.sessionStartsAt, Date.now())}
            </Text>
            <Text span display="block" size="sm" c="dimmed">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </span>
          <Badge component="span" color={getRatingTone(riskScreen.rating)}>
            Risk: {riskScreen.rating}
          </Badge>
        </Group>
      </Accordion.Control>
      <Accordion.Panel>
        <Stack maw="46rem">
          {SECTIONS.map(({ key, label }) => (
            <Stack key={key} gap={6}>
              <Title order={3}>{label}</Title>
              {key === 'risk' && <RiskScreen riskScreen={riskScreen} />}
              {sections[key] && <UserText>{sections[key]}</UserText>}
              {!sections[key] && key !== 'risk' && <Text c="dimmed">Nothing recorded</Text>}
            </Stack>
          ))}
          <Group gap={6} c="dimmed" wrap="nowrap">
            <BadgeCheck size={16} />
            <Text size="sm">
              {summary.isModelDrafted ? 'Drafted with AI' : 'Written'} and approved by{' '}
              {approvedBy.displayName} · {formatDayAndTime(summary.approvedAt, Date.now())}
            </Text>
          </Group>
          {addenda.map(({ id, text, author, createdAt }) => (
            <Stack key={id} gap={6} className={classes.addendum}>
              <Title order={3}>Addendum</Title>
              <UserText>{text}</UserText>
              <Text size="sm" c="dimmed">
                {author.displayName} · {formatDayAndTime(createdAt, Date.now())}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Accordion.Panel>
    </Accordion.Item>
  );
}

function RiskScreen({ riskScreen }) {
  return (
    <>
      <dl className={classes.answers}>
        {RISK_ITEMS.map(({ key, label }) => (
          <div key={key}>
            <dt>{label}</dt>
            <dd>{getAnswerLabel(riskScreen.answers[key])}</dd>
          </div>
        ))}
      </dl>
      {riskScreen.quotes.map(({ text, inputType }, index) => (
        <blockquote key={index} className={classes.quote}>
          <UserText>“{text}”</UserText>
          {inputType === 'typed' && (
            <Text size="sm" c="dimmed">
              Typed by the counsellor
            </Text>
          )}
        </blockquote>
      ))}
    </>
  );
}
