import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { applyDraft } from '../../domain/library/draft';
import { validateText, type TextField } from '../../domain/library/limits';
import { Notice } from '../../ui/feedback/Notice';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Sheet } from '../../ui/layout/Sheet';
import { spacing } from '../../ui/tokens';
import { LimitedTextField } from './LimitedTextField';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraft } from './useDraft';
import { useFormSubmission } from './useFormSubmission';

interface TextFormSheetProps<Field extends TextField> {
  title: string;
  isOpen: boolean;
  /** Identifies the form and its record across launches, such as `wishlistNote/<placeId>`. */
  draftKey: string;
  fields: { field: Field; label: string; multiline?: boolean }[];
  initialTexts: Record<Field, string>;
  /** When it rejects, the sheet stays open with its input. */
  onSave: (texts: Record<Field, string>) => Promise<unknown>;
  onClose: () => void;
}

/**
 * A form of limited text fields. Closing it with unsaved input requires confirmation, and after a
 * killed process it reopens with that input.
 */
export function TextFormSheet<Field extends TextField>({
  title,
  isOpen,
  draftKey,
  fields,
  initialTexts,
  onSave,
  onClose,
}: TextFormSheetProps<Field>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const firstInputRef = useRef<TextInput>(null);
  const acceptsInputRef = useRef(isOpen);
  const { draft, isRestored, setDraft, discardDraft } = useDraft(draftKey);
  const [wasOpen, setWasOpen] = useState(isOpen);
  const texts = draft ? applyDraft(initialTexts, draft, fields) : initialTexts;
  const hasChanges = fields.some(({ field }) => texts[field].trim() !== initialTexts[field]);
  const areTextsValid = fields.every(({ field }) => !validateText(field, texts[field]).violation);
  const { isSubmitted, submitForm, resetSubmission } = useFormSubmission({
    canSave: isOpen && areTextsValid,
    saveInput: () => onSave(texts),
    onSaved: closeForm,
  });
  useDiscardGuard(isOpen && hasChanges, discardDraft);

  // On iOS the fields still emit events while the sheet is closing.
  useEffect(() => {
    acceptsInputRef.current = isOpen;
  }, [isOpen]);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) resetSubmission();
  }

  function changeText(field: Field, text: string): void {
    if (!acceptsInputRef.current) return;
    setDraft({ texts: { ...texts, [field]: text }, baseTexts: initialTexts });
  }

  function closeForm(): void {
    discardDraft();
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) closeForm();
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
          {isRestored && hasChanges && <Notice message={t('library.draftRestored')} />}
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
              onChangeText={(text) => changeText(field, text)}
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
