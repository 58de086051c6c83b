import { toast } from 'burnt';
import { Alert } from 'react-native';

import type { Dialogs } from '../services/dialogs';

const TOAST_DURATION_SECONDS = 2;

export function createNativeDialogs(): Dialogs {
  return {
    showAlert({ title, message, confirmLabel }) {
      Alert.alert(title, message, [{ text: confirmLabel }]);
    },
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive = true }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
    showToast(text) {
      // Android displays only `title`.
      toast({ title: text, preset: 'done', duration: TOAST_DURATION_SECONDS });
    },
  };
}
