import { Card, NativeSelect, SimpleGrid } from '@mantine/core';

import { Section } from '../../components/Section';

const NO_HEADER = 0;
const NAME_PARTS = ['firstName', 'middleName', 'lastName'];

const FIELD_LABELS = {
  fullName: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  dateOfBirth: 'Date of birth',
  pronouns: 'Pronouns',
  phone: 'Phone',
  email: 'Email',
  emergencyContact: 'Emergency contact',
  emergencyPhone: 'Emergency contact’s phone',
  status: 'Status (active or closed)',
};

/** A name comes from one column or from its parts, so mapping either hides the other. */
function listVisibleFields(mapping) {
  const fields = Object.keys(FIELD_LABELS);
  if ('fullName' in mapping) {
    return fields.filter(field => !NAME_PARTS.includes(field));
  }
  const hasNamePart = NAME_PARTS.some(part => part in mapping);
  return hasNamePart ? fields.filter(field => field !== 'fullName') : fields;
}

function describeUnusedColumns(columns, mapping) {
  const usedIndexes = Object.values(mapping);
  const headers = columns
    .filter(({ header }, index) => header && !usedIndexes.includes(index))
    .map(({ header }) => header);
  return headers.length > 0
    ? `Not imported: ${headers.join(', ')}.`
    : 'Check that each detail comes from the right column.';
}

export function ColumnMapping({ preview, options, onChange }) {
  const mapping = options.mapping ?? preview.mapping;

  const headerOptions = [
    { value: String(NO_HEADER), label: 'No row: clients start at the top' },
    ...preview.leadingRows.map(({ number, text }) => ({
      value: String(number),
      label: `Row ${number}: ${text}`,
    })),
  ];
  const columnOptions = [
    { value: '', label: 'Don’t import' },
    ...preview.columns.map(({ header, sample }, index) => ({
      value: String(index),
      label: header || [`Column ${index + 1}`, sample].filter(Boolean).join(': '),
    })),
  ];

  function changeColumn(field, value) {
    const nextMapping = { ...mapping, [field]: Number(value) };
    if (value === '') {
      delete nextMapping[field];
    }
    onChange({ ...options, mapping: nextMapping });
  }

  return (
    <Section title="Columns" description={describeUnusedColumns(preview.columns, mapping)}>
      <Card>
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
          <NativeSelect
            label="Row with the column names"
            styles={{ input: { textOverflow: 'ellipsis' } }}
            data={headerOptions}
            value={String(options.headerRowNumber ?? preview.headerRowNumber)}
            onChange={event => onChange({ headerRowNumber: Number(event.target.value) })}
          />
          {listVisibleFields(mapping).map(field => (
            <NativeSelect
              key={field}
              label={FIELD_LABELS[field]}
              data={columnOptions}
              value={String(mapping[field] ?? '')}
              onChange={event => changeColumn(field, event.target.value)}
            />
          ))}
        </SimpleGrid>
      </Card>
    </Section>
  );
}
