import type { Option } from './controlTypes';

/** Lists one option per key of `labels`, in key order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
