import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExhibitionContent } from '../../../../domain/library/records';
import { Button } from '../../../../ui/controls/Button';
import { useSharePdf } from './useSharePdf';

export function SharePdfButton({ exhibition }: { exhibition: ExhibitionContent }): ReactNode {
  const { t } = useTranslation();
  const { sharePdf, isPending, workIndex } = useSharePdf(exhibition);
  const label = isPending
    ? t('exhibitions.pdf.progress', { position: workIndex + 1, total: exhibition.workIds.length })
    : t('exhibitions.pdf.share');
  return <Button label={label} icon={Share} isBusy={isPending} onPress={sharePdf} />;
}
