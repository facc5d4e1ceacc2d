import { create } from 'zustand';

import type { PartialAnalysis } from '@/lib/retirement/runAnalysis';
import { getInputKey, type SavedPlan } from '@/lib/retirement/savedPlan';
import type { Services } from '@/services/services';
import { analyzePlan } from '@/services/simulation/analyzePlan';

export interface AnalysisRun {
  planId: string;
  inputKey: string;
  status: 'running' | 'finished' | 'cancelled' | 'failed';
  analysis: PartialAnalysis | null;
  controller: AbortController;
}

/** The latest run. `fraction` is apart from it, so that progress renders only the progress bar. */
export const useAnalysisRunStore = create<{ run: AnalysisRun | null; fraction: number }>()(() => ({
  run: null,
  fraction: 0,
}));

function updateRun(changes: Partial<AnalysisRun>): void {
  useAnalysisRunStore.setState(({ run }) => ({ run: run && { ...run, ...changes } }));
}

function stopRun(status: 'cancelled' | 'failed'): void {
  useAnalysisRunStore.getState().run?.controller.abort();
  updateRun({ status, analysis: null });
}

export function cancelAnalysis(): void {
  stopRun('cancelled');
}

export function discardAnalysis(): void {
  cancelAnalysis();
  useAnalysisRunStore.setState({ run: null });
}

/** Starts a run, which supersedes the previous one and continues when its screen closes. */
export async function startAnalysis(
  services: Services,
  { record, plan }: SavedPlan,
): Promise<void> {
  cancelAnalysis();
  const controller = new AbortController();
  const { signal } = controller;
  useAnalysisRunStore.setState({
    run: {
      planId: record.id,
      inputKey: getInputKey(plan),
      status: 'running',
      analysis: null,
      controller,
    },
    fraction: 0,
  });

  try {
    await analyzePlan(services, record.id, plan, {
      signal,
      onProgress(fraction) {
        if (!signal.aborted) useAnalysisRunStore.setState({ fraction });
      },
      onStage(analysis) {
        if (!signal.aborted) updateRun({ analysis });
      },
    });
    if (!signal.aborted) updateRun({ status: 'finished' });
  } catch {
    if (!signal.aborted) stopRun('failed');
  }
}
