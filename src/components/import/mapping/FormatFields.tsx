import type { ReactElement } from 'react';

import type { CsvMapping, CsvMappingPart } from '@/lib/statements/csv/csvMapping';

import { CardHeader } from '../../ui/CardHeader';
import { ChipGroup } from '../../ui/ChipGroup';
import { listOptions } from '../../ui/listOptions';
import { Surface } from '../../ui/Surface';

const FORMAT_PARTS = ['dateOrder', 'sign', 'decimalSeparator', 'encoding'] as const;

type FormatPart = (typeof FORMAT_PARTS)[number];

const QUESTIONS: {
  [Part in FormatPart]: { label: string; answers: Record<CsvMapping[Part], string> };
} = {
  dateOrder: {
    label: 'How are dates written?',
    answers: { monthFirst: 'Month first', dayFirst: 'Day first', yearFirst: 'Year first' },
  },
  sign: {
    label: 'How does the file show money you spent?',
    answers: { outflowNegative: 'As negative', outflowPositive: 'As positive' },
  },
  decimalSeparator: {
    label: 'How are amounts written?',
    answers: { '.': '1,234.56', ',': '1.234,56' },
  },
  encoding: {
    label: 'Text encoding, if accented letters look wrong',
    answers: { 'utf-8': 'Standard', 'windows-1252': 'Windows' },
  },
};

interface FormatFieldsProps {
  mapping: CsvMapping;
  /** The parts to show. */
  parts: readonly (CsvMappingPart | FormatPart)[];
  /** The parts that the file does not settle. */
  askedParts: readonly CsvMappingPart[];
  onChange: (mapping: CsvMapping) => void;
}

export function FormatFields({
  mapping,
  parts,
  askedParts,
  onChange,
}: FormatFieldsProps): ReactElement | null {
  const shownParts = FORMAT_PARTS.filter((part) => parts.includes(part));
  if (shownParts.length === 0) return null;
  return (
    <Surface>
      {askedParts.some((part) => part !== 'columns') ? (
        <CardHeader
          title="The file doesn’t settle this"
          caption="Choose what makes the rows below match your statement."
        />
      ) : (
        <CardHeader title="Dates and amounts" />
      )}
      {shownParts.map((part) => (
        <ChipGroup
          key={part}
          label={QUESTIONS[part].label}
          options={listOptions<string>(QUESTIONS[part].answers)}
          value={mapping[part]}
          onChange={(value) => onChange({ ...mapping, [part]: value })}
        />
      ))}
    </Surface>
  );
}
