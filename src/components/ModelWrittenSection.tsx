import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../ui/layout/Section';
import { Text } from '../ui/Text';

interface ModelWrittenSectionProps {
  title: string;
  /** The section is omitted when `text` is empty. */
  text: string | undefined;
}

/** Renders `text` with a footnote that distinguishes model-written text from catalogue data. */
export function ModelWrittenSection({ title, text }: ModelWrittenSectionProps): ReactNode {
  const { t } = useTranslation();
  if (!text) return null;

  return (
    <Section title={title} footnote={t('common.modelWritten')}>
      <Text variant="prose" selectable>
        {text}
      </Text>
    </Section>
  );
}
