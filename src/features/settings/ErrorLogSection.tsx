import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { Section } from '../../ui/layout/Section';

export function ErrorLogSection(): ReactNode {
  const { t } = useTranslation();
  const { device, dialogs, readErrorLog } = useServices();
  const shareMutation = useMutation({
    async mutationFn() {
      const entries = readErrorLog();
      if (entries.length === 0) dialogs.showToast(t('settings.errorLog.empty'));
      else await device.shareText(entries.join('\n'));
    },
    onError: () => dialogs.showToast(t('settings.errorLog.shareFailed')),
    meta: { suppressesErrorAlert: true },
  });

  return (
    <Section title={t('settings.errorLog.title')} footnote={t('settings.errorLog.note')}>
      <Button
        label={t('settings.errorLog.share')}
        isBusy={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
    </Section>
  );
}
