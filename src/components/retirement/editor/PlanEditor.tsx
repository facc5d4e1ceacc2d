import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { saveEditedPlan } from '@/data/retirement/planWrites';
import { useGuardedWrite } from '@/hooks/database/useGuardedWrite';
import type { PlanDraft } from '@/hooks/retirement/planDraft';
import { usePlanForm, type PlanForm } from '@/hooks/retirement/usePlanForm';
import type { RetirementPlan } from '@/lib/retirement/plan';
import { discardAnalysis } from '@/stores/analysisRunStore';

import { CellGroup } from '../../ui/CellGroup';
import { Screen, type ScreenScrollRef } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard';
import { MissingCostNotices } from '../MissingCostNotices';
import { EditorFooter } from './EditorFooter';
import { EditorSection } from './EditorSection';
import { LedgerProposal } from './LedgerProposal';
import type { PlanSection } from './planSection';
import { SECTION_GROUPS } from './planSections';
import { SAVINGS_SECTION } from './SavingsSection';
import { SPENDING_SECTION } from './SpendingSection';

const SECTIONS = SECTION_GROUPS.flat();

interface PlanEditorProps {
  initialDraft: PlanDraft;
  isNew?: boolean;
  /** The field whose section is expanded and in view at first. */
  initialFieldName?: string;
}

export function PlanEditor({
  initialDraft,
  isNew = false,
  initialFieldName,
}: PlanEditorProps): ReactElement {
  const [openedPlan] = useState(initialDraft);
  const form = usePlanForm(openedPlan);
  const saveRecord = useGuardedWrite(saveEditedPlan);
  const scrollRef = useRef<ScreenScrollRef>(null);
  const groupOffsetsRef = useRef<number[]>([]);
  const initialSection = SECTIONS.find(({ fieldNames }) =>
    fieldNames.some((fieldName) => fieldName === initialFieldName),
  );
  const [openSections, setOpenSections] = useState(
    SECTIONS.filter((section) => (isNew ? section.isEssential : section === initialSection)),
  );
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved)
      router.dismissTo({ pathname: '/plans/[planId]', params: { planId: initialDraft.id } });
  }, [isSaved, initialDraft.id]);

  function toggleSection(section: PlanSection): void {
    setOpenSections(
      openSections.includes(section)
        ? openSections.filter((other) => other !== section)
        : [...openSections, section],
    );
  }

  function recordGroupOffset(groupIndex: number, y: number): void {
    const isFirstLayout = !(groupIndex in groupOffsetsRef.current);
    groupOffsetsRef.current[groupIndex] = y;
    if (isFirstLayout && initialSection && SECTION_GROUPS[groupIndex].includes(initialSection))
      scrollRef.current?.scrollTo({ y });
  }

  function revealErrors(errors: PlanForm['errors']): void {
    const invalidSections = SECTIONS.filter(({ fieldNames }) =>
      fieldNames.some((fieldName) => fieldName in errors),
    );
    const groupIndex = SECTION_GROUPS.findIndex((group) => group.includes(invalidSections[0]));
    // The cards above the first error keep their height, so that its scroll offset stays valid.
    const sectionsAbove = SECTION_GROUPS.slice(0, groupIndex).flat();
    setOpenSections([
      ...openSections.filter((section) => sectionsAbove.includes(section)),
      ...invalidSections,
    ]);
    scrollRef.current?.scrollTo({ y: groupOffsetsRef.current[groupIndex] });
  }

  async function savePlan(record: RetirementPlan): Promise<void> {
    if (!(await saveRecord(openedPlan, record)).isSaved) return;
    // Results starts no run while it has a cancelled one for the same inputs.
    discardAnalysis();
    setIsSaved(true);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={isNew ? 'New plan' : 'Edit plan'}
          subtitle={isNew ? 'All amounts in today’s dollars' : initialDraft.name}
        />
      }
      footer={
        <EditorFooter form={form} onRun={() => void form.submitForm(savePlan, revealErrors)} />
      }
      scrollRef={scrollRef}
    >
      <LedgerProposal
        form={form}
        onApply={() => setOpenSections([...openSections, SAVINGS_SECTION, SPENDING_SECTION])}
      />
      {SECTION_GROUPS.map((group, groupIndex) => (
        <View
          key={groupIndex}
          onLayout={(event) => recordGroupOffset(groupIndex, event.nativeEvent.layout.y)}
        >
          <CellGroup>
            {group
              .filter(({ isVisible }) => isVisible?.(form.values) ?? true)
              .map((section) => (
                <EditorSection
                  key={section.title}
                  section={section}
                  form={form}
                  isOpen={openSections.includes(section)}
                  onToggle={() => toggleSection(section)}
                />
              ))}
          </CellGroup>
        </View>
      ))}
      {form.validPlan && <MissingCostNotices plan={form.validPlan} />}
      <UnsavedChangesGuard hasChanges={form.isDirty && !isSaved} />
    </Screen>
  );
}
