import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { formatDate } from '@/lib/dates/formatDate';
import type { ImportFile } from '@/lib/import/importFile';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { Banner } from '../../ui/Banner';
import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';
import { formatRowTitle } from '../importLabels';

const DISPLAYED_ROW_COUNT = 3;

/** The first rows of a CSV file as the current mapping reads them. */
export function MappedRows({ file: { result, destinations } }: { file: ImportFile }): ReactElement {
  if (result.status !== 'parsed') {
    return (
      <Banner
        tone="warning"
        title="No rows can be read yet"
        message="Choose the columns that hold the date and the amount, and how they’re written."
      />
    );
  }
  const { statements, unparsedLines } = result;
  const currency = destinations.find(Boolean)?.account.currency;
  return (
    <ListSection
      title="How it reads"
      caption={
        unparsedLines.length > 0
          ? `${formatCount(unparsedLines.length, 'line')} not read`
          : undefined
      }
      dividerInset={SPACING.lg}
    >
      {statements[0].rows
        .slice(0, DISPLAYED_ROW_COUNT)
        .map(({ date, amountCents, rawPayee }, index) => (
          <ListCell
            key={index}
            title={formatRowTitle(rawPayee)}
            subtitle={formatDate(date)}
            value={formatCents(amountCents, { currency, showPlusSign: true })}
            valueColor={amountCents > 0 ? 'positive' : 'textPrimary'}
            valueCaption={amountCents > 0 ? 'Money in' : 'Money out'}
          />
        ))}
    </ListSection>
  );
}
