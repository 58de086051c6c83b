import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WorkDetail } from '../../domain/catalogue/work';
import { formatCitation } from '../../i18n/citation';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const CONFIRMATION_DURATION_MS = 3000;

export function CopyCitationButton({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const { device, dialogs, logError } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('work.citation.copied') : undefined);
  useEffect(() => {
    if (!isCopied) return undefined;
    const timeoutId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  async function copyCitation(): Promise<void> {
    const citation = formatCitation(work, t);
    try {
      await device.copyText(citation);
      if (!device.hasCopyConfirmation) setIsCopied(true);
    } catch (error) {
      logError('copyCitation', error);
      dialogs.showAlert({
        title: t('work.citation.failed'),
        message: citation,
        confirmLabel: t('common.ok'),
      });
    }
  }

  return (
    <Button
      label={t(isCopied ? 'work.citation.copied' : 'work.citation.copy')}
      icon={isCopied ? Check : Copy}
      onPress={() => void copyCitation()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
