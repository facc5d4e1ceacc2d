import { MAXIMUM_AMOUNT_CENTS } from '../money/cents';
import { findFirstInteger } from './findFirstInteger';
import { createSolved, createUnsolved, type Solution } from './solution';

export const CENTS_PER_DOLLAR = 100;

/** A purchase is given by its price, or by the monthly payment that the buyer can afford. */
type PriceQuestion =
  { solveFor: 'payment'; priceCents: number } | { solveFor: 'price'; budgetCents: number };

/**
 * Returns the given price, or the highest whole-dollar price whose monthly cost fits the budget.
 * It is 0 when no price fits.
 *
 * @param calculateMonthlyCents - Must not decrease as the price rises. It may jump, as PMI does.
 */
export function solvePriceCents(
  question: PriceQuestion,
  calculateMonthlyCents: (priceCents: number) => number,
): Solution<number> {
  if (question.solveFor === 'payment') return createSolved(question.priceCents);

  const firstUnaffordableDollars = findFirstInteger(
    (dollars) => calculateMonthlyCents(dollars * CENTS_PER_DOLLAR) > question.budgetCents,
    1,
    Math.ceil(MAXIMUM_AMOUNT_CENTS / CENTS_PER_DOLLAR),
  );
  return firstUnaffordableDollars === null
    ? createUnsolved('This price comes to $1 trillion or more. Try a smaller monthly budget.')
    : createSolved((firstUnaffordableDollars - 1) * CENTS_PER_DOLLAR);
}
