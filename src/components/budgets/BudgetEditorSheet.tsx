import type { ReactElement } from 'react';

import type { CategoryTotal } from '@/lib/spending/cashFlow';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { GridRow } from '../ui/GridRow';
import { Sheet } from '../ui/Sheet';
import type { BudgetSheetProps } from './budgetSheetProps';
import { LimitSections } from './LimitSections';

interface BudgetEditorSheetProps extends BudgetSheetProps {
  onEditLimit: (limit: Partial<CategoryTotal>) => void;
  onBuildStarter: () => void;
}

export function BudgetEditorSheet(props: BudgetEditorSheetProps): ReactElement {
  const { year, limits, onEditLimit, onBuildStarter, onClose } = props;
  return (
    <Sheet title={`${year} budget`} onClose={onClose}>
      <AppText>These amounts apply to every month of {year}.</AppText>
      <GridRow>
        <ActionButton size="small" icon="add" label="Add line" onPress={() => onEditLimit({})} />
        <ActionButton
          size="small"
          variant="secondary"
          label="Build starter"
          onPress={onBuildStarter}
        />
      </GridRow>
      <LimitSections limits={limits} onSelect={onEditLimit} />
    </Sheet>
  );
}
