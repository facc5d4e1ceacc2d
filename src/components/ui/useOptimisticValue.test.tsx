import { act, renderHook } from '@testing-library/react-native';

import { useOptimisticValue } from './useOptimisticValue';

test('renders an edit once before it returns to a value that did not change', async () => {
  const renderedValues = [];
  const { result } = renderHook(() => {
    const [value, changeValue] = useOptimisticValue('Ren', () => undefined);
    renderedValues.push(value);
    return changeValue;
  });

  await act(async () => result.current('Rent'));

  expect(renderedValues).toEqual(['Ren', 'Rent', 'Ren']);
});
