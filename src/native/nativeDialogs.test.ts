import { toast } from 'burnt';
import { Alert } from 'react-native';

import { createNativeDialogs } from './nativeDialogs';

// On iOS the import throws without the native module.
jest.mock('burnt', () => ({ toast: jest.fn() }));

const OPTIONS = {
  title: 'Delete?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

const showSystemAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
const dialogs = createNativeDialogs();

function getAlertButton(label: string) {
  const [, , buttons] = showSystemAlert.mock.lastCall;
  return buttons.find((button) => button.text === label);
}

it('shows an alert with one button', () => {
  dialogs.showAlert({ title: 'Not saved', message: 'Try again.', confirmLabel: 'OK' });

  expect(showSystemAlert).toHaveBeenCalledWith('Not saved', 'Try again.', [{ text: 'OK' }]);
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation after a press on %s to %s', async (label, expectedResult) => {
  const result = dialogs.requestConfirmation(OPTIONS);

  getAlertButton(label).onPress();

  expect(await result).toBe(expectedResult);
});

it('resolves to false when the Android back button dismisses a confirmation', async () => {
  const result = dialogs.requestConfirmation(OPTIONS);
  const [, , , alertOptions] = showSystemAlert.mock.lastCall;

  alertOptions.onDismiss();

  expect(await result).toBe(false);
});

it('styles the confirm button as destructive', () => {
  void dialogs.requestConfirmation(OPTIONS);

  expect(getAlertButton('Delete').style).toBe('destructive');
});

it('puts the text of a toast in the title, which is all that Android shows', () => {
  dialogs.showToast('Added to collection');

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Added to collection' }));
});
