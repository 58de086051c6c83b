import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../ui/layout/Section';
import { Text } from '../ui/Text';

interface ModelWrittenSectionProps {
  title: string;
  /** The section is omitted without it. */
  text: string | undefined;
}

/** Prose that is marked as model-written, so that it is not taken for the catalogue's. */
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
