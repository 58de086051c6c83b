import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LimitedTextField } from '../../../components/forms/LimitedTextField';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { useFormSubmission } from '../../../components/forms/useFormSubmission';
import { validateText } from '../../../domain/library/limits';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { spacing } from '../../../ui/tokens';
import { GROUP_KINDS, type GroupKind } from '../workGroup';

export interface NewGroupFormProps {
  kind: GroupKind;
  /** Null while the form is collapsed. */
  draftName: string | null;
  onChangeDraftName: (name: string | null) => void;
  onCreate: (name: string) => Promise<unknown>;
}

function ExpandedForm({
  kind,
  draftName,
  onChangeDraftName,
  onCreate,
}: NewGroupFormProps & { draftName: string }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { nameField } = GROUP_KINDS[kind];
  const collapseForm = (): void => onChangeDraftName(null);
  const { isSubmitted, submitForm } = useFormSubmission({
    canSave: validateText(nameField, draftName).violation === null,
    saveInput: () => onCreate(draftName),
    onSaved: collapseForm,
  });

  async function cancelForm(): Promise<void> {
    if (draftName.trim() === '' || (await confirmDiscard())) collapseForm();
  }

  return (
    <View style={styles.form}>
      <LimitedTextField
        field={nameField}
        label={t(`${kind}.nameLabel`)}
        autoFocus
        enterKeyHint="done"
        isSubmitted={isSubmitted}
        value={draftName}
        onChangeText={onChangeDraftName}
        onSubmitEditing={submitForm}
      />
      <ButtonRow>
        <Button label={t('library.addWork.create')} variant="primary" onPress={submitForm} />
        <Button label={t('common.cancel')} onPress={cancelForm} />
      </ButtonRow>
    </View>
  );
}

/** A button that expands into the name field of a new collection or exhibition. */
export function NewGroupForm({ draftName, ...props }: NewGroupFormProps): ReactNode {
  const { t } = useTranslation();
  if (draftName !== null) return <ExpandedForm draftName={draftName} {...props} />;
  return (
    <Button
      label={t(`${props.kind}.create`)}
      icon={Plus}
      onPress={() => props.onChangeDraftName('')}
      style={styles.expandButton}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingVertical: spacing.xs },
  expandButton: { marginVertical: spacing.xxs },
});
