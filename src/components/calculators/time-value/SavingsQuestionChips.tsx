import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CalculatorForm, CalculatorOutput } from '@/hooks/calculators/useCalculator';
import {
  convertSavingsAnswerToField,
  type SavingsResult,
} from '@/lib/calculators/savingsCalculator';
import type { SavingsFields } from '@/lib/calculators/savingsInputs';

import { Chip } from '../../ui/Chip';
import type { Option } from '../../ui/controlTypes';
import { SectionHeader } from '../../ui/SectionHeader';
import { DIRECTION_WORDS } from './savingsWording';

interface SavingsQuestionChipsProps {
  form: CalculatorForm<SavingsFields>;
  output: CalculatorOutput<SavingsResult>;
}

export function SavingsQuestionChips({ form, output }: SavingsQuestionChipsProps): ReactElement {
  const { result, isStale } = output;
  const { direction, term } = form.fields;
  const questions: Option<SavingsFields['solveFor']>[] = [
    { value: 'futureValue', label: 'Future value' },
    { value: 'start', label: 'Start' },
    { value: 'payment', label: DIRECTION_WORDS[direction].paymentField },
    { value: 'time', label: 'Time' },
    { value: 'rate', label: 'Rate' },
  ];

  function changeQuestion(solveFor: SavingsFields['solveFor']): void {
    const answerField = result && !isStale ? convertSavingsAnswerToField(result, term.unit) : {};
    form.updateFields({ ...answerField, solveFor });
  }

  return (
    <>
      <SectionHeader title="Solve for" />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Solve for"
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {questions.map(({ value, label }) => (
          <Chip
            key={value}
            fills
            role="radio"
            label={label}
            isSelected={value === form.fields.solveFor}
            onPress={() => changeQuestion(value)}
          />
        ))}
      </ScrollView>
    </>
  );
}

// The chips scroll to the edges of the screen, and their touch areas stay inside the scroll view.
const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
