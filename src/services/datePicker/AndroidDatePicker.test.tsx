import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onSelect = jest.fn()) {
  return (
    <AndroidDatePicker
      value="2027-03-18"
      colorScheme="dark"
      onSelect={onSelect}
      onClose={jest.fn()}
    />
  );
}

beforeEach(() => openDialog.mockClear());

test('does not reopen the dialog on a render', () => {
  render(createPicker());
  screen.rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('reports the selected date to the latest handler', () => {
  const onSelect = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onSelect));

  openDialog.mock.calls[0][0].onValueChange({}, new Date(2027, 3, 2));

  expect(onSelect).toHaveBeenCalledWith('2027-04-02');
});
