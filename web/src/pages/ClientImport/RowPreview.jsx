import { Badge, Card, Chip, Group, Table, Text } from '@mantine/core';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Pager } from '../../components/Pager';
import { Section } from '../../components/Section';
import { formatDetail } from '../Clients/clientDetails';

const PAGE_SIZE = 25;

const OUTCOMES = {
  ready: { label: 'Ready', color: 'success' },
  duplicate: { label: 'Duplicate', color: 'neutral' },
  problem: { label: 'Problem', color: 'warning' },
};

const FILTERS = [
  { label: 'All', isMatch: () => true },
  { label: 'Ready', isMatch: row => row.outcome === 'ready' },
  { label: 'To check', isMatch: row => row.outcome === 'ready' && row.messages.length > 0 },
  { label: 'Duplicates', isMatch: row => row.outcome === 'duplicate' },
  { label: 'Problems', isMatch: row => row.outcome === 'problem' },
];

function joinValues(values) {
  return values.filter(Boolean).join(' · ');
}

function describeStatus(row) {
  return joinValues([row.pronouns, row.status === 'closed' && 'Closed']);
}

export function RowPreview({ rows }) {
  const [selection, setSelection] = useState({ label: 'All', pageIndex: 0 });

  const groups = FILTERS.map(({ label, isMatch }) => ({
    label,
    rows: rows.filter(isMatch),
  })).filter(group => group.rows.length > 0);
  // A new mapping can empty or shorten the selected group.
  const group = groups.find(({ label }) => label === selection.label) ?? groups[0];
  const pageIndex = Math.min(selection.pageIndex, Math.ceil(group.rows.length / PAGE_SIZE) - 1);
  const pageRows = group.rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);

  return (
    <Section title="Preview">
      <Chip.Group value={group.label} onChange={label => setSelection({ label, pageIndex: 0 })}>
        <Group gap="xs" role="radiogroup" aria-label="Rows to show">
          {groups.map(({ label, rows: groupRows }) => (
            <Chip
              key={label}
              name="rowFilter"
              value={label}
              size="md"
              variant="outline"
              styles={{ label: { height: 44, fontWeight: 700 } }}
            >
              {label} ({groupRows.length.toLocaleString('en-AU')})
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      <RowTable rows={pageRows} />
      <RowList rows={pageRows} />
      <Pager
        pageIndex={pageIndex}
        pageSize={PAGE_SIZE}
        itemCount={group.rows.length}
        onChange={index => setSelection({ label: group.label, pageIndex: index })}
      />
    </Section>
  );
}

function RowTable({ rows }) {
  return (
    <Card p={0} visibleFrom="lg">
      <Table layout="fixed" style={{ overflowWrap: 'anywhere' }}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={80}>Row</Table.Th>
            <Table.Th>Name</Table.Th>
            <Table.Th w={130}>Date of birth</Table.Th>
            <Table.Th>Contact</Table.Th>
            <Table.Th>Emergency contact</Table.Th>
            <Table.Th>Result</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={row.number}>
              <Table.Td c="dimmed">{row.number}</Table.Td>
              <Table.Td>
                <Text fw={700}>{row.fullName}</Text>
                <Text size="sm" c="dimmed">
                  {describeStatus(row)}
                </Text>
              </Table.Td>
              <Table.Td>{formatDetail(row, 'dateOfBirth')}</Table.Td>
              <Table.Td fz="sm">
                <div>{row.phone}</div>
                <div>{row.email}</div>
              </Table.Td>
              <Table.Td fz="sm">{row.emergencyContact}</Table.Td>
              <Table.Td>
                <OutcomeBadge row={row} />
                <Messages row={row} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Card>
  );
}

function RowList({ rows }) {
  return (
    <Card p={0} hiddenFrom="lg">
      {rows.map(row => (
        <ListRow
          key={row.number}
          title={row.fullName || 'No name'}
          subtitle={
            <>
              {joinValues([
                `Row ${row.number}`,
                formatDetail(row, 'dateOfBirth'),
                describeStatus(row),
                row.phone,
                row.email,
                row.emergencyContact,
              ])}
              <Messages row={row} />
            </>
          }
          trailing={<OutcomeBadge row={row} />}
        />
      ))}
    </Card>
  );
}

function OutcomeBadge({ row }) {
  const { label, color } = OUTCOMES[row.outcome];
  return <Badge color={color}>{label}</Badge>;
}

function Messages({ row }) {
  return row.messages.map((message, index) => (
    <Text key={index} size="sm" mt={4} c={row.outcome === 'problem' ? 'warning' : 'dimmed'}>
      {message}
    </Text>
  ));
}
