import { discardAnalysis } from './analysisRunStore';
import { useCalculatorStore } from './calculatorStore';
import { useCelebrationStore } from './celebrationStore';
import { resetImportDraft } from './importDraftStore';

/** Resets every store that keeps the user's data outside the database. */
export function resetDraftStores(): void {
  discardAnalysis();
  resetImportDraft();
  useCelebrationStore.setState({ goals: [] });
  useCalculatorStore.setState(useCalculatorStore.getInitialState(), true);
}
