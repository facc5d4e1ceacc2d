import { startTransition, useOptimistic } from 'react';

/**
 * Returns the value and change handler of a controlled native view.
 *
 * In an `Overlay`, `value` arrives one commit after `onChange`. React Native would take the stale
 * value as a rejected edit and write it back, which moves the caret and ends text composition.
 */
export function useOptimisticValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function changeValue(changedValue: Value): void {
    startTransition(() => setOptimisticValue(changedValue));
    onChange(changedValue);
  }

  return [optimisticValue, changeValue];
}
