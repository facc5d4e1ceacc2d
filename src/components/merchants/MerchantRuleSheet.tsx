import { useState, type ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useDeleteRules, useRuleUsages, useSaveRule } from '@/hooks/merchants/useMerchantRules';
import type { MerchantRule } from '@/lib/merchants/merchantRule';
import { buildRuleFromForm, createRuleFormSchema } from '@/lib/merchants/merchantRuleForm';
import { formatTagsText } from '@/lib/transactions/tags';
import { showSnackbar } from '@/stores/snackbarStore';

import { CategoryField } from '../categories/CategoryField';
import { TagsField } from '../transactions/TagsField';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

interface MerchantRuleSheetProps {
  /** Absent for a new rule. */
  rule?: MerchantRule;
  onClose: () => void;
}

export function MerchantRuleSheet({ rule, onClose }: MerchantRuleSheetProps): ReactElement {
  const { data: usages = [] } = useRuleUsages();
  const saveRule = useSaveRule();
  const deleteRules = useDeleteRules();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const otherRules = usages.map((usage) => usage.rule).filter(({ id }) => id !== rule?.id);
  const form = useSchemaForm(createRuleFormSchema(otherRules), {
    patternText: rule?.pattern ?? '',
    categoryId: rule?.categoryId ?? null,
    payee: rule?.payee ?? '',
    tagsText: formatTagsText(rule?.tags ?? []),
  });

  async function deleteRule(ruleId: string): Promise<void> {
    if (!(await deleteRules([ruleId])).isSaved) return;
    showSnackbar({ text: 'Rule deleted' });
    onClose();
  }

  return (
    <>
      <FormSheet
        title={rule ? 'Edit rule' : 'New rule'}
        form={form}
        savedMessage="Rule saved"
        deleteAction={rule && { label: 'Delete rule', onPress: () => setIsConfirmingDelete(true) }}
        onSave={(values) => saveRule(buildRuleFromForm(values), rule?.id)}
        onClose={onClose}
      >
        <TextField
          label="When the payee has these words"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('patternText')}
        />
        <CategoryField {...form.bindField('categoryId')} />
        <TextField
          label="Rename to"
          placeholder="Keep the name"
          autoCapitalize="words"
          {...form.bindField('payee')}
        />
        <TagsField {...form.bindField('tagsText')} />
      </FormSheet>
      {rule && isConfirmingDelete && (
        <ConfirmDialog
          isDestructive
          title="Delete this rule?"
          message="Future imports won’t use it. The transactions you already have stay as they are."
          confirmLabel="Delete"
          onConfirm={() => void deleteRule(rule.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
