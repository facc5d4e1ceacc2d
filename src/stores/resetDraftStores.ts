import { useCalculatorStore } from './calculatorStore';

/** Resets every store that keeps what the user typed outside the database. */
export function resetDraftStores(): void {
  useCalculatorStore.setState(useCalculatorStore.getInitialState(), true);
}
