import { useState, type ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { formatCount } from '@/lib/money/formatNumber';
import type { UnparsedLine, UnparsedReason } from '@/lib/statements/parsedStatement';

import { AppText } from '../../ui/AppText';
import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';
import { PillButton } from '../../ui/PillButton';

const INITIAL_LINE_COUNT = 3;
const LINES_PER_PAGE = 20;

const REASON_LABELS: Record<UnparsedReason, string> = {
  invalidDate: 'The date couldn’t be read',
  invalidAmount: 'The amount couldn’t be read',
  unknownSign: 'It doesn’t say if money came in or went out',
  columnMismatch: 'It doesn’t fit the file’s columns',
  notCompleted: 'Declined or canceled',
  excludedByBalance: 'The statement balances without it',
};

interface UnparsedLineListProps {
  lines: UnparsedLine[];
  onAdd: (line: UnparsedLine) => void;
}

/** The lines that resemble transactions and were not read. Each can be added by hand. */
export function UnparsedLineList({ lines, onAdd }: UnparsedLineListProps): ReactElement | null {
  const [shownCount, setShownCount] = useState(INITIAL_LINE_COUNT);
  if (lines.length === 0) return null;
  const moreAction = {
    label: 'Show more',
    onPress: () => setShownCount(shownCount + LINES_PER_PAGE),
  };

  return (
    <ListSection
      title={`${formatCount(lines.length, 'line')} left out`}
      action={lines.length > shownCount ? moreAction : undefined}
      dividerInset={SPACING.lg}
    >
      {lines.slice(0, shownCount).map((line, index) => {
        const location = `${line.location.unit} ${line.location.number}`;
        return (
          <ListCell
            key={index}
            title={line.text}
            subtitle={
              <AppText variant="caption" color="warning">
                {REASON_LABELS[line.reason]} ({location})
              </AppText>
            }
            trailing={
              <PillButton
                label="Add"
                accessibilityLabel={`Add the row of ${location}`}
                onPress={() => onAdd(line)}
              />
            }
          />
        );
      })}
    </ListSection>
  );
}
