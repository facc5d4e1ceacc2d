import type { ReactElement } from 'react';

import { useDebouncedSuccessRate } from '@/hooks/retirement/useDebouncedSuccessRate';
import { ESTIMATE_PATH_COUNT } from '@/lib/retirement/analysis/targets';
import { getVerdict } from '@/lib/retirement/successDisplay';

import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { SuccessRing } from '../SuccessRing';
import type { SectionFieldsProps } from './planSection';
import { SECTION_GROUPS } from './planSections';

export function EditorFooter({
  form,
  onRun,
}: SectionFieldsProps & { onRun: () => void }): ReactElement {
  const estimate = useDebouncedSuccessRate(form.validPlan, ESTIMATE_PATH_COUNT);
  const isNarrow = useIsNarrowScreen();
  const invalidSection = SECTION_GROUPS.flat().find(({ fieldNames }) =>
    fieldNames.some((fieldName) => form.invalidFieldNames.has(fieldName)),
  );
  const pendingTitle = form.validPlan ? 'Estimating…' : 'No estimate yet';
  return (
    <Row gap="md">
      <SuccessRing size={isNarrow ? 'small' : 'footer'} successRate={estimate} />
      <Column fills>
        <AppText variant="rowTitle">
          {estimate === undefined ? pendingTitle : getVerdict(estimate).label}
        </AppText>
        <AppText variant="caption">
          {invalidSection ? `Check ${invalidSection.title}` : 'Live estimate'}
        </AppText>
      </Column>
      <ActionButton
        label="Run plan"
        icon={isNarrow ? undefined : 'play'}
        isBusy={form.isSubmitting}
        onPress={onRun}
      />
    </Row>
  );
}
