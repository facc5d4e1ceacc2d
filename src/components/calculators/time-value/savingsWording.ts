import { formatRate } from '@/lib/calculators/loan';
import type { SavingsResult } from '@/lib/calculators/savingsCalculator';
import { formatDuration } from '@/lib/calculators/term';
import { formatCents } from '@/lib/money/formatMoney';

import type { Answer } from '../AnswerCard';

/** The words that differ between adding money and taking it out. */
export const DIRECTION_WORDS = {
  deposit: {
    paymentField: 'Deposit',
    endField: 'Goal',
    endAnswer: 'Value in',
    paymentAnswer: 'Deposit each',
    timeAnswer: 'Time to reach your goal',
  },
  withdrawal: {
    paymentField: 'Take out',
    endField: 'Left at the end',
    endAnswer: 'Left after',
    paymentAnswer: 'Take out each',
    timeAnswer: 'You can take this out for',
  },
};

export function formatSavingsAnswer(result: SavingsResult): Answer {
  const words = DIRECTION_WORDS[result.direction];
  const duration = formatDuration(result.finalPoint.monthCount);
  switch (result.solveFor) {
    case 'futureValue':
      return { label: `${words.endAnswer} ${duration}`, value: formatCents(result.endCents) };
    case 'start':
      return { label: 'Start with', value: formatCents(result.startCents) };
    case 'payment':
      return {
        label: `${words.paymentAnswer} ${result.period}`,
        value: formatCents(result.paymentCents),
      };
    case 'time':
      return { label: words.timeAnswer, value: duration };
    case 'rate':
      return { label: 'Yearly return needed', value: formatRate(result.annualRatePercent) };
  }
}
