import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CalculatorName } from '@/lib/calculators/calculator';
import type { LoanSummary } from '@/lib/calculators/loanResult';

interface CalculatorEntry {
  /** The fields that the user changed, as typed. The calculator's defaults supply the rest. */
  edits: object;
  /** The most recent earlier `edits` that had an answer. */
  lastSolvedEdits: object;
  pinnedLoan: LoanSummary | null;
}

const EMPTY_ENTRY: CalculatorEntry = { edits: {}, lastSolvedEdits: {}, pinnedLoan: null };

export const useCalculatorStore = create<Record<CalculatorName, CalculatorEntry>>()(
  persist(
    () => ({
      mortgage: EMPTY_ENTRY,
      auto: EMPTY_ENTRY,
      loan: EMPTY_ENTRY,
      'time-value': EMPTY_ENTRY,
    }),
    {
      name: 'calculators',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function updateCalculator(name: CalculatorName, changes: Partial<CalculatorEntry>): void {
  useCalculatorStore.setState((state) => ({ [name]: { ...state[name], ...changes } }));
}

/** Clears one calculator, and returns a function that restores it. */
export function resetCalculator(name: CalculatorName): () => void {
  const previousEntry = useCalculatorStore.getState()[name];
  updateCalculator(name, EMPTY_ENTRY);
  return () => updateCalculator(name, previousEntry);
}
