import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

function renderPicker(mode, value) {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <NativeDateTimePicker label="Start" mode={mode} value={value} onChange={onChange} />
    </I18nextProvider>,
  );
  return onChange;
}

/** Selects `instant`, or dismisses the picker without one. Returns what the native side received. */
async function operatePicker(instant?: string) {
  const selection = { timestamp: Date.parse(instant), utcOffset: 0 };
  if (Platform.OS === 'ios') {
    const { props } = screen.getByLabelText('Start');
    act(() => (instant ? props.onChange({ nativeEvent: selection }) : props.onPickerDismiss()));
    return { timestamp: props.date, timeZoneName: props.timeZoneName };
  }
  mockOpenDialog.mockResolvedValue(
    instant ? { action: 'dateSetAction', ...selection } : { action: 'dismissedAction' },
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Start/ })));
  const [{ value, timeZoneName }] = mockOpenDialog.mock.lastCall;
  return { timestamp: value, timeZoneName };
}

describe('NativeDateTimePicker', () => {
  it.each([
    ['date', '2027-03-28', '2027-03-28T12:00:00Z'],
    ['time', 150, '2000-01-01T02:30:00Z'],
  ])('passes the %s %s to the system picker in UTC', async (mode, value, expectedInstant) => {
    renderPicker(mode, value);

    const nativeOptions = await operatePicker();

    expect(nativeOptions).toEqual({ timestamp: Date.parse(expectedInstant), timeZoneName: 'UTC' });
  });

  it.each([
    ['date', '2027-01-07', '2027-05-15T00:00:00Z', '2027-05-15'],
    ['date', '2027-01-07', '2027-05-15T23:59:00Z', '2027-05-15'],
    ['time', 540, '2000-01-01T00:00:00Z', 0],
    ['time', 540, '2000-01-01T23:59:00Z', 1439],
  ])('changes the %s %s to the selection %s', async (mode, value, instant, expectedValue) => {
    const onChange = renderPicker(mode, value);

    await operatePicker(instant);

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  it('reports no change when the picker is dismissed', async () => {
    const onChange = renderPicker('date', '2027-01-07');

    await operatePicker();

    expect(onChange).not.toHaveBeenCalled();
  });
});
