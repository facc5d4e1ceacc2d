import { parseSearchTerms, type SearchTerm } from '@/lib/transactions/searchTerms';
import { UNCATEGORIZED_ID, type TransactionFilter } from '@/lib/transactions/transactionFilter';

import type { SqlValue } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** A filter whose `isPossibleDuplicate` has been replaced by the ids that it selects. */
export interface ResolvedFilter extends Omit<TransactionFilter, 'isPossibleDuplicate'> {
  transactionIds?: readonly string[];
  isPossibleDuplicate?: never;
}

type OptionalCondition = SqlCondition | false | undefined;

function createCondition(sql: string, ...parameters: SqlValue[]): SqlCondition {
  return { sql, parameters };
}

function compareWithValue(sql: string, value: SqlValue | undefined): OptionalCondition {
  return value !== undefined && createCondition(sql, value);
}

function compareWithList(column: string, values: readonly string[]): SqlCondition {
  return createCondition(`${column} ${IN_JSON_LIST}`, JSON.stringify(values));
}

function joinConditions(
  operator: 'AND' | 'OR',
  conditions: OptionalCondition[],
): OptionalCondition {
  const presentConditions = conditions.filter((condition) => typeof condition === 'object');
  if (presentConditions.length === 0) return undefined;
  return {
    sql: `(${presentConditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: presentConditions.flatMap(({ parameters }) => parameters),
  };
}

function formatGlobPattern(term: SearchTerm, formatClass: (variants: string[]) => string): string {
  const parts = term.characterVariants.map((variants) =>
    variants.length > 1 || '*?['.includes(variants[0]) ? formatClass(variants) : variants[0],
  );
  return `*${parts.join('')}*`;
}

function buildTermCondition(term: SearchTerm): OptionalCondition {
  // Character classes are slow, so the pattern with wildcards rejects most rows first.
  const textCondition = createCondition(
    '(instr(searchText, ?) OR (hasNonAsciiText AND searchText GLOB ? AND searchText GLOB ?))',
    term.foldedText,
    formatGlobPattern(term, () => '?'),
    formatGlobPattern(term, (variants) => `[${variants.join('')}]`),
  );
  if (!term.centsRange) return textCondition;
  return joinConditions('OR', [
    createCondition('abs(transactionCents) BETWEEN ? AND ?', ...term.centsRange),
    textCondition,
  ]);
}

function buildCategoryCondition(categoryIds: string[]): OptionalCondition {
  const storedIds = categoryIds.filter((categoryId) => categoryId !== UNCATEGORIZED_ID);
  return joinConditions('OR', [
    storedIds.length > 0 && compareWithList('categoryId', storedIds),
    categoryIds.includes(UNCATEGORIZED_ID) &&
      createCondition('categoryId IS NULL AND NOT isTransfer'),
  ]);
}

/** Builds the WHERE condition on the columns of `TRANSACTION_LINES_SQL`. */
export function buildFilterCondition(filter: ResolvedFilter): SqlCondition {
  const { text = '', accountIds = [], categoryIds = [], tags = [] } = filter;
  const condition = joinConditions('AND', [
    filter.transactionIds && compareWithList('transactionId', filter.transactionIds),
    accountIds.length > 0 && compareWithList('accountId', accountIds),
    compareWithValue('importBatchId = ?', filter.importBatchId),
    compareWithValue('date >= ?', filter.startDate),
    compareWithValue('date <= ?', filter.endDate),
    compareWithValue('abs(transactionCents) >= ?', filter.minimumCents),
    compareWithValue('abs(transactionCents) <= ?', filter.maximumCents),
    filter.isUntagged && createCondition("tags = '[]'"),
    joinConditions(
      'OR',
      tags.map((tag) => createCondition('instr(tags, ?)', JSON.stringify(tag))),
    ),
    ...parseSearchTerms(text).map(buildTermCondition),
    buildCategoryCondition(categoryIds),
    filter.payees && compareWithList('payee', filter.payees),
    filter.kind === 'cashFlow'
      ? createCondition('NOT isTransfer')
      : compareWithValue('kind = ?', filter.kind),
  ]);
  return condition || createCondition('true');
}
