import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { listAgeIssues } from '@/lib/retirement/planAges';
import type { PartialAnalysis } from '@/lib/retirement/runAnalysis';
import { getInputKey, type SavedPlan } from '@/lib/retirement/savedPlan';
import {
  discardAnalysis,
  startAnalysis,
  useAnalysisRunStore,
  type AnalysisRun,
} from '@/stores/analysisRunStore';

import { useServices } from '../app/useServices';

export interface AnalysisState {
  /** `invalid` means that the person has aged past the plan's end. */
  status: AnalysisRun['status'] | 'invalid';
  /** The stages so far for the plan's current inputs. */
  analysis: PartialAnalysis | null;
  restartAnalysis: () => void;
}

/** Returns a plan's analysis. A focused screen starts a run when the stored one is out of date. */
export function useAnalysis(savedPlan: SavedPlan): AnalysisState {
  const { record, plan, currentResult } = savedPlan;
  const services = useServices();
  const isFocused = useIsFocused();
  const latestRun = useAnalysisRunStore((state) => state.run);
  const run =
    latestRun?.planId === record.id && latestRun.inputKey === getInputKey(plan) ? latestRun : null;
  const isValid = listAgeIssues(plan, plan.startYear).length === 0;
  const needsRun = isFocused && isValid && !currentResult && !run;

  useEffect(() => {
    if (needsRun) void startAnalysis(services, savedPlan);
  }, [needsRun, services, savedPlan]);

  // After a quick Undo, the run for the undone change must not replace the current result.
  const hasObsoleteRun = Boolean(currentResult) && !run && latestRun?.planId === record.id;
  useEffect(() => {
    if (hasObsoleteRun) discardAnalysis();
  }, [hasObsoleteRun]);

  const restartAnalysis = (): void => void startAnalysis(services, savedPlan);
  if (currentResult)
    return { status: 'finished', analysis: currentResult.analysis, restartAnalysis };
  if (!isValid) return { status: 'invalid', analysis: null, restartAnalysis };
  return { status: run?.status ?? 'running', analysis: run?.analysis ?? null, restartAnalysis };
}
