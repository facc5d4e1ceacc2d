import { LEDGER_CALLS } from './ledgerCalls';
import { PLANNING_CALLS } from './planningCalls';
import { TEXT_CALLS } from './textCalls';

/** `Math.pow` and `Math.exp` can differ between engines in the last bit. */
const SIGNIFICANT_DIGIT_COUNT = 10;

function convertToComparable(_key: string, value: unknown): unknown {
  if (value instanceof Map || value instanceof Set) return [...value];
  const isFraction = typeof value === 'number' && !Number.isInteger(value);
  return isFraction ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value;
}

/** Returns the JSON of the results by directory name. */
export async function runSampleCalls(): Promise<string> {
  const callsByDirectory = { ...TEXT_CALLS, ...LEDGER_CALLS, ...PLANNING_CALLS };
  const results: Record<string, unknown> = {};
  for (const [name, runCalls] of Object.entries(callsByDirectory)) results[name] = await runCalls();
  return JSON.stringify(results, convertToComparable);
}
