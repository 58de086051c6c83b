import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextFormSheet } from '../../../components/forms/TextFormSheet';
import type { ExhibitionTexts } from './exhibitionQueries';

interface ExhibitionTextsSheetProps {
  title: string;
  isOpen: boolean;
  draftKey: string;
  initialTexts: ExhibitionTexts;
  onSave: (texts: ExhibitionTexts) => Promise<unknown>;
  onClose: () => void;
}

export function ExhibitionTextsSheet({
  initialTexts,
  onSave,
  ...sheetProps
}: ExhibitionTextsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextFormSheet
      fields={[
        { field: 'exhibitionTitle', label: t('exhibitions.nameLabel') },
        { field: 'exhibitionIntro', label: t('exhibitions.introLabel'), multiline: true },
      ]}
      initialTexts={{ exhibitionTitle: initialTexts.title, exhibitionIntro: initialTexts.intro }}
      onSave={(texts) => onSave({ title: texts.exhibitionTitle, intro: texts.exhibitionIntro })}
      {...sheetProps}
    />
  );
}
