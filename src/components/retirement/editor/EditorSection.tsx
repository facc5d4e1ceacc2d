import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { ListCell } from '../../ui/ListCell';
import type { PlanSection, SectionFieldsProps } from './planSection';

interface EditorSectionProps extends SectionFieldsProps {
  section: PlanSection;
  isOpen: boolean;
  onToggle: () => void;
}

export function EditorSection({
  section,
  form,
  isOpen,
  onToggle,
}: EditorSectionProps): ReactElement {
  const { title, icon, help, fieldNames, summaryFieldNames = [], Fields } = section;
  const hasError = fieldNames.some((fieldName) => fieldName in form.errors);
  const isComplete = [...fieldNames, ...summaryFieldNames].every(
    (fieldName) => !form.invalidFieldNames.has(fieldName),
  );
  const summary = isComplete
    ? section.formatSummary(form.uncheckedPlan) || 'None added'
    : 'Needs your answer';

  return (
    <View>
      <ListCell
        icon={icon}
        iconTone={hasError ? 'negative' : 'neutral'}
        title={title}
        subtitle={summary}
        accessoryIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-label={`${title}, ${summary}`}
        aria-expanded={isOpen}
        onPress={onToggle}
      />
      {isOpen && (
        <Column gap="md" style={styles.fields}>
          <AppText variant="caption" color="textSecondary">
            {help}
          </AppText>
          <Fields form={form} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
