import { sort } from 'd3-array';
import type { ReactElement } from 'react';

import { setMappingColumn } from '@/lib/import/editMapping';
import type { CsvColumns, CsvLayout, CsvMapping } from '@/lib/statements/csv/csvMapping';

import { ToggleChips } from '../../transactions/ToggleChips';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import type { Option } from '../../ui/controlTypes';
import { listOptions } from '../../ui/listOptions';
import { SelectField } from '../../ui/SelectField';
import { Surface } from '../../ui/Surface';

const NO_COLUMN = -1;
const SAMPLE_LENGTH = 20;

const MAIN_ROLES = listOptions({
  date: 'Date',
  amount: 'Amount',
  debit: 'Money out, if separate',
  credit: 'Money in, if separate',
});

const OPTIONAL_ROLES = listOptions({
  postedDate: 'Posting date',
  direction: 'Debit or credit label',
  balance: 'Running balance',
  memo: 'Note',
  checkNumber: 'Check number',
  status: 'Pending or posted',
  account: 'Account name',
  currency: 'Currency',
});

interface ColumnFieldsProps {
  layout: CsvLayout;
  columnTitles: string[];
  showsOptionalColumns: boolean;
  onChange: (mapping: CsvMapping) => void;
}

export function ColumnFields(props: ColumnFieldsProps): ReactElement {
  const { layout, columnTitles, showsOptionalColumns, onChange } = props;
  const { mapping, sampleRows } = layout;
  const columnOptions = columnTitles.map((title, index) => {
    const sample = sampleRows.map((cells) => cells[index]).find(Boolean);
    return { value: index, label: sample ? `${title} (${sample.slice(0, SAMPLE_LENGTH)})` : title };
  });

  function renderRoleField({ value: role, label }: Option<keyof CsvColumns>): ReactElement {
    return (
      <SelectField
        key={role}
        label={label}
        options={[{ value: NO_COLUMN, label: 'None' }, ...columnOptions]}
        value={mapping.columns[role] ?? NO_COLUMN}
        onChange={(index) =>
          onChange(setMappingColumn(mapping, role, index === NO_COLUMN ? null : index))
        }
      />
    );
  }

  return (
    <Surface>
      <CardHeader title="Which column is which?" />
      {MAIN_ROLES.map(renderRoleField)}
      <Column gap="sm">
        <AppText variant="caption">Description (one or more)</AppText>
        <ToggleChips
          options={columnTitles.map((label, index) => ({ value: String(index), label }))}
          values={mapping.payeeColumns.map(String)}
          onChange={(values) => onChange({ ...mapping, payeeColumns: sort(values.map(Number)) })}
        />
      </Column>
      {showsOptionalColumns && OPTIONAL_ROLES.map(renderRoleField)}
    </Surface>
  );
}
