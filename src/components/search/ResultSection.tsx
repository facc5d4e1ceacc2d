import type { ReactElement } from 'react';

import { TruncatedList } from '../spending/TruncatedList';
import { ListSection } from '../ui/ListSection';

const INITIAL_RESULT_COUNT = 4;

interface ResultSectionProps<Result> {
  title: string;
  /** The singular noun for one result. */
  itemName: string;
  results: Result[];
  /** Returns a cell with a `key`. */
  renderResult: (result: Result) => ReactElement;
}

/** The results of one kind. It renders nothing when there are none. */
export function ResultSection<Result>(props: ResultSectionProps<Result>): ReactElement | null {
  const { title, itemName, results, renderResult } = props;
  if (results.length === 0) return null;
  return (
    <TruncatedList items={results} initialCount={INITIAL_RESULT_COUNT} itemName={itemName}>
      {(visibleResults) => (
        <ListSection title={title}>{visibleResults.map(renderResult)}</ListSection>
      )}
    </TruncatedList>
  );
}
