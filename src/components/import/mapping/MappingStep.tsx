import { useState, type ReactElement } from 'react';

import { useImportReview } from '@/hooks/import/useImportReview';
import type { ImportFile } from '@/lib/import/importFile';
import type { CsvLayout, CsvMapping, CsvMappingPart } from '@/lib/statements/csv/csvMapping';
import { showImportStep } from '@/stores/importDraftStore';

import { ActionButton } from '../../ui/ActionButton';
import { DataTable } from '../../ui/DataTable';
import { SectionHeader } from '../../ui/SectionHeader';
import { Surface } from '../../ui/Surface';
import { StepScreen } from '../StepScreen';
import { ColumnFields } from './ColumnFields';
import { FormatFields } from './FormatFields';
import { MappedRows } from './MappedRows';

const ALL_PARTS = ['columns', 'dateOrder', 'sign', 'decimalSeparator', 'encoding'] as const;
const MAXIMUM_CELL_LENGTH = 24;

function shortenToOneLine(cell: string): string {
  const text = cell.length > MAXIMUM_CELL_LENGTH ? `${cell.slice(0, MAXIMUM_CELL_LENGTH)}…` : cell;
  return text.replace(/\s+/g, '\u00A0');
}

interface MappingStepProps {
  file: ImportFile;
  layout: CsvLayout;
}

/** Asks what a CSV file does not settle, and shows every other setting on request. */
export function MappingStep({ file, layout }: MappingStepProps): ReactElement {
  const { changeOverrides, confirmMapping } = useImportReview();
  // An answer removes its part from `ambiguousParts`, but its question must stay on screen.
  const [askedParts] = useState<CsvMappingPart[]>(layout.ambiguousParts);
  const [showsAllParts, setShowsAllParts] = useState(askedParts.length === 0);
  const parts = showsAllParts ? ALL_PARTS : askedParts;
  const columnTitles = layout.headers.map((header, index) => header || `Column ${index + 1}`);

  function changeMapping(csvMapping: CsvMapping): void {
    changeOverrides(file.id, { csvMapping, encoding: csvMapping.encoding });
  }

  return (
    <StepScreen
      title="Check the columns"
      subtitle={file.name}
      stepLabel="File"
      footerCaption="Remembered for this account’s next import."
      footer={
        <ActionButton
          label="Looks right"
          isDisabled={file.result.status !== 'parsed'}
          onPress={() => confirmMapping(file)}
        />
      }
    >
      <FormatFields
        mapping={layout.mapping}
        parts={parts}
        askedParts={askedParts}
        onChange={changeMapping}
      />
      <MappedRows file={file} />
      {parts.includes('columns') && (
        <ColumnFields
          layout={layout}
          columnTitles={columnTitles}
          showsOptionalColumns={showsAllParts}
          onChange={changeMapping}
        />
      )}
      <SectionHeader
        title="In your file"
        action={{ label: 'Change file', onPress: () => showImportStep({ name: 'files' }) }}
      />
      <Surface isFlush>
        <DataTable
          columnTitles={columnTitles}
          rows={layout.sampleRows.map((cells, index) => ({
            key: index,
            cells: cells.map(shortenToOneLine),
          }))}
        />
      </Surface>
      {!showsAllParts && (
        <ActionButton
          label="Show all settings"
          icon="options-outline"
          variant="secondary"
          onPress={() => setShowsAllParts(true)}
        />
      )}
    </StepScreen>
  );
}
