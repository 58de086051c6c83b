import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextFormSheet } from '../../../components/forms/TextFormSheet';

interface CollectionNameSheetProps {
  title: string;
  isOpen: boolean;
  draftKey: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CollectionNameSheet({
  initialName,
  onSave,
  ...sheetProps
}: CollectionNameSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextFormSheet
      fields={[{ field: 'collectionName', label: t('collections.nameLabel') }]}
      initialTexts={{ collectionName: initialName }}
      onSave={(texts) => onSave(texts.collectionName)}
      {...sheetProps}
    />
  );
}
