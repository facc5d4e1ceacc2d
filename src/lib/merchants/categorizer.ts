import type { Account } from '../accounts/account';
import { isSpendingGroup, TRANSFER_ACCOUNT_TYPES, type Category } from '../categories/category';
import { getDefaultCategoryId } from '../categories/defaultCategories';
import { BUILT_IN_RULES } from './builtInMerchants';
import type { MerchantRule } from './merchantRule';
import { parsePayee } from './parsePayee';
import { createPatternMatcher } from './patternMatcher';

interface CategorizerInput {
  rawPayee: string;
  amountCents: number;
  accountType: Account['type'];
}

interface Categorization {
  payee: string;
  categoryId: string | null;
  tags: string[];
  /** The longest learned rule that matched. */
  ruleId: string | null;
}

export type Categorizer = (input: CategorizerInput) => Categorization;

const CARD_PAYMENT_PATTERN = /\b(?:e?payment|pymt|pmt|autopay|directpay|transfer)\b/i;
const PAYMENT_ABBREVIATIONS = new Set(['pmt', 'pmts', 'pmnt', 'pymt', 'pymnt']);

/**
 * Returns a function that gives an imported row its payee, category and tags. The longest learned
 * rule wins, and the built-in list applies when none matches. Deleted categories are skipped.
 */
export function createCategorizer(
  rules: readonly MerchantRule[],
  categories: readonly Category[],
): Categorizer {
  const matchLearnedRules = createPatternMatcher(rules);
  const matchBuiltInRules = createPatternMatcher(BUILT_IN_RULES);
  const groupByCategoryId = new Map<string | null, Category['group']>(
    categories.map(({ id, group }) => [id, group]),
  );

  function isIncomeCategory(categoryId: string): boolean {
    return groupByCategoryId.get(categoryId) === 'income';
  }

  function listBuiltInCategoryIds(input: CategorizerInput, words: string[]): string[] {
    const { rawPayee, amountCents, accountType } = input;
    if (TRANSFER_ACCOUNT_TYPES.includes(accountType)) return [getDefaultCategoryId('transfer')];
    if (accountType === 'creditCard' && amountCents > 0 && CARD_PAYMENT_PATTERN.test(rawPayee)) {
      return [getDefaultCategoryId('cardPayment')];
    }
    const fullWords = words.map((word) => (PAYMENT_ABBREVIATIONS.has(word) ? 'payment' : word));
    const categoryIds = matchBuiltInRules(fullWords).map(({ categoryId }) => categoryId);
    // Income comes first, so that `STARBUCKS PAYROLL` is a salary and not a refund.
    const incomeIds = amountCents > 0 ? categoryIds.filter(isIncomeCategory) : [];
    return incomeIds.concat(categoryIds.filter((categoryId) => !isIncomeCategory(categoryId)));
  }

  /** A loan's side of a payment, or a purchase of a store's shares, must not count as spending. */
  function isCategoryAllowed(categoryId: string | null, accountType: Account['type']): boolean {
    const group = groupByCategoryId.get(categoryId);
    if (group === undefined) return false;
    return !(isSpendingGroup(group) && TRANSFER_ACCOUNT_TYPES.includes(accountType));
  }

  return (input) => {
    const { displayName, words } = parsePayee(input.rawPayee);
    const learnedRules = matchLearnedRules(words);
    const longestRule: MerchantRule | undefined = learnedRules[0];
    const categoryId = learnedRules
      .map((rule) => rule.categoryId)
      .concat(listBuiltInCategoryIds(input, words))
      .find((candidateId) => isCategoryAllowed(candidateId, input.accountType));
    return {
      payee: longestRule?.payee ?? displayName,
      categoryId: categoryId ?? null,
      tags: longestRule?.tags ?? [],
      ruleId: longestRule?.id ?? null,
    };
  };
}
