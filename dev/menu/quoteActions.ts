import { millisecondsInDay } from 'date-fns/constants';

import type { Services } from '@/services/services';

import { devQuoteSource } from '../devQuoteSource';
import type { DevAction } from './devActions';

function backdateQuotes({ database }: Services): Promise<void> {
  return database.runTransaction((writer) =>
    writer.executeStatement('quotes', 'UPDATE quotes SET asOf = asOf - ?', [2 * millisecondsInDay]),
  );
}

export const QUOTE_ACTIONS: DevAction[] = [
  ...(['available', 'refusing', 'unresponsive'] as const).map((state) => ({
    label: `Quotes ${state}`,
    runAction: () => {
      devQuoteSource.state = state;
    },
  })),
  { label: 'Backdate quotes by 2 days', runAction: backdateQuotes },
];
