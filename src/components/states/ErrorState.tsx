import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error, 'load', t);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('common.errors.loadTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
