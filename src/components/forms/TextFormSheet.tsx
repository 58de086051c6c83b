import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { validateText, type TextField } from '../../domain/library/limits';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Sheet } from '../../ui/layout/Sheet';
import { spacing } from '../../ui/tokens';
import { LimitedTextField } from './LimitedTextField';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission } from './useFormSubmission';

interface TextFormSheetProps<Field extends TextField> {
  title: string;
  isOpen: boolean;
  fields: { field: Field; label: string; multiline?: boolean }[];
  initialTexts: Record<Field, string>;
  /** When it rejects, the sheet stays open with its input. */
  onSave: (texts: Record<Field, string>) => Promise<unknown>;
  onClose: () => void;
}

/** A form of limited text fields. Closing it with unsaved input requires confirmation. */
export function TextFormSheet<Field extends TextField>({
  title,
  isOpen,
  fields,
  initialTexts,
  onSave,
  onClose,
}: TextFormSheetProps<Field>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const firstInputRef = useRef<TextInput>(null);
  const [editedTexts, setEditedTexts] = useState<Record<Field, string> | null>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  const texts = editedTexts ?? initialTexts;
  const hasChanges = fields.some(({ field }) => texts[field].trim() !== initialTexts[field]);
  const areTextsValid = fields.every(({ field }) => !validateText(field, texts[field]).violation);
  const { isSubmitted, submitForm, resetSubmission } = useFormSubmission({
    canSave: isOpen && areTextsValid,
    saveInput: () => onSave(texts),
    onSaved: onClose,
  });
  useDiscardGuard(isOpen && hasChanges);

  // Resets on opening, because on iOS the fields still emit events while the sheet is closing.
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setEditedTexts(null);
      resetSubmission();
    }
  }

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      primaryAction={{ label: t('common.save'), onPress: submitForm }}
      // On Android, `autoFocus` runs before the modal's window exists and opens no keyboard.
      onShow={() => firstInputRef.current?.focus()}
      onClose={requestClose}
    >
      <ScrollScreen>
        <View style={styles.form}>
          {fields.map(({ field, label, multiline }, index) => (
            <LimitedTextField
              key={field}
              ref={index === 0 ? firstInputRef : undefined}
              field={field}
              label={label}
              multiline={multiline}
              isSubmitted={isSubmitted}
              // The input grows instead, and the sheet scrolls to keep the caret above the keyboard.
              scrollEnabled={!multiline}
              value={texts[field]}
              onChangeText={(text) => setEditedTexts({ ...texts, [field]: text })}
              onSubmitEditing={fields.length === 1 && !multiline ? submitForm : undefined}
            />
          ))}
        </View>
      </ScrollScreen>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
