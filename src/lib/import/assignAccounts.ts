import { sum } from 'd3-array';

import type { Account } from '../accounts/account';
import { MAXIMUM_NAME_LENGTH } from '../records/fieldSchemas';
import type { ParsedStatement } from '../statements/parsedStatement';
import { getUninvestedCents } from './convertPositions';
import {
  getOriginKey,
  listStatements,
  type ImportDestination,
  type ImportFile,
} from './importFile';
import { getCoverage, getEndBalance, getRowPeriod } from './statementCoverage';

/** Returns the field in which a statement contradicts `account`, if any. */
export function findAccountConflict(
  { currency, accountType }: ParsedStatement,
  account: Account,
): 'currency' | 'type' | null {
  if (currency !== null && currency !== account.currency) return 'currency';
  return accountType !== null && accountType !== account.type ? 'type' : null;
}

function isRemembered({ originKeys }: ImportDestination, originKey: string | null): boolean {
  return originKey !== null && originKeys.includes(originKey);
}

function getOnlyItem<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? items[0] : null;
}

/**
 * Suggests an account for each statement: the one that imported the same bank account before, the
 * one that the user came from, the one that imported the same layout, or the only one that fits.
 */
export function suggestDestinations(
  files: readonly ImportFile[],
  destinations: readonly ImportDestination[],
  requestedAccountId?: string,
): ImportFile[] {
  const pickedStatements = files.flatMap(listStatements);

  function suggestDestination(
    file: ImportFile,
    statement: ParsedStatement,
  ): ImportDestination | null {
    const { accountLabel } = statement;
    const originKey = getOriginKey(file, statement);
    const available = destinations.filter(
      ({ account }) => !account.isArchived || account.id === requestedAccountId,
    );
    const remembered = getOnlyItem(available.filter((item) => isRemembered(item, originKey)));
    if (remembered && accountLabel !== null) return remembered;

    // An account that fits two bank accounts is suggested for neither, so they are never merged.
    const rivalStatements = pickedStatements.filter((other) =>
      listStatements(file).includes(other)
        ? other !== statement
        : accountLabel !== null &&
          other.accountLabel !== null &&
          other.accountLabel !== accountLabel,
    );
    const fitting = available.filter(
      ({ account }) =>
        !findAccountConflict(statement, account) &&
        rivalStatements.every((rival) => findAccountConflict(rival, account)),
    );
    return (
      fitting.find(({ account }) => account.id === requestedAccountId) ??
      fitting.find((destination) => destination === remembered) ??
      getOnlyItem(fitting)
    );
  }

  return files.map((file) => {
    if (file.result.status === 'failed') return file;
    const suggestions = listStatements(file).map((statement) =>
      suggestDestination(file, statement),
    );
    return { ...file, destinations: suggestions };
  });
}

/** Tests whether the accounts of `file` are certain enough to skip asking about them. */
export function hasCertainDestinations(file: ImportFile, requestedAccountId?: string): boolean {
  if (file.result.status === 'failed') return false;
  return listStatements(file).every((statement, index) => {
    const destination = file.destinations[index];
    if (!destination) return false;
    const isNamed = statement.accountLabel !== null;
    const isKnown = isNamed && isRemembered(destination, getOriginKey(file, statement));
    if (requestedAccountId === undefined) return isKnown;
    if (destination.account.id !== requestedAccountId) return false;
    return isKnown || !isNamed || destination.originKeys.length === 0;
  });
}

/**
 * Sets one statement's account. Statements of the same origin in other files follow it when they
 * have no account, or when they come later in the list and had the same one.
 */
export function assignDestination(
  files: readonly ImportFile[],
  chosenFile: ImportFile,
  statementIndex: number,
  destination: ImportDestination | null,
): ImportFile[] {
  const originKey = getOriginKey(chosenFile, listStatements(chosenFile)[statementIndex]);
  const previousAccountId = chosenFile.destinations[statementIndex]?.account.id;
  const chosenFileIndex = files.findIndex(({ id }) => id === chosenFile.id);
  return files.map((file, fileIndex) => {
    const destinations = file.destinations.map((current, index) => {
      if (fileIndex === chosenFileIndex) return index === statementIndex ? destination : current;
      const statement = listStatements(file).at(index);
      if (!statement || getOriginKey(file, statement) !== originKey) return current;
      if (!current) return destination;
      const isFollower = fileIndex > chosenFileIndex && current.account.id === previousAccountId;
      return isFollower ? destination : current;
    });
    return { ...file, destinations };
  });
}

/** Returns what a statement tells about the account to create for it. */
export function describeNewAccount(statement: ParsedStatement): Partial<Account> {
  const { accountLabel, accountType, currency, positions } = statement;
  const fields = {
    name: accountLabel?.slice(0, MAXIMUM_NAME_LENGTH),
    type: accountType ?? undefined,
    currency: currency ?? undefined,
  };
  if (positions.length > 0) {
    const positionCents = sum(positions, ({ marketValueCents }) => marketValueCents);
    return { ...fields, openingBalanceCents: positionCents + getUninvestedCents(statement) };
  }
  const { startBalanceCents } = getCoverage(statement);
  const openingDate = getRowPeriod(statement)?.startDate ?? getEndBalance(statement)?.date;
  if (startBalanceCents === null || openingDate === undefined) return fields;
  return { ...fields, openingBalanceCents: startBalanceCents, openingDate };
}
