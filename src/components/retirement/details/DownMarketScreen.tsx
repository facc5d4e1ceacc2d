import type { ReactElement } from 'react';

import type { PlanScreenProps } from '../PlanRoute';
import { DownMarketCard } from '../results/DownMarketCard';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';
import { DecileTable } from './DecileTable';
import { ExposureCard } from './ExposureCard';
import { HistoricalReplayCards } from './HistoricalReplayCards';
import { RemedyList } from './RemedyList';

export function DownMarketScreen({ savedPlan }: PlanScreenProps): ReactElement {
  return (
    <AnalysisDetailScreen savedPlan={savedPlan} title="Down markets">
      {(analysis) => (
        <>
          <ExposureCard savedPlan={savedPlan} analysis={analysis} />
          <DownMarketCard savedPlan={savedPlan} analysis={analysis} />
          <RemedyList savedPlan={savedPlan} analysis={analysis} />
          <HistoricalReplayCards savedPlan={savedPlan} analysis={analysis} />
          <DecileTable savedPlan={savedPlan} analysis={analysis} />
        </>
      )}
    </AnalysisDetailScreen>
  );
}
