import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/time/zurichTime';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function DateHeading({ date }: { date: IsoDate }): ReactNode {
  const language = useLanguage();
  const dayOfMonth = date.slice(-2);
  return (
    <View
      accessible
      role="heading"
      aria-label={formatDate(date, language, 'full')}
      style={styles.heading}
    >
      <Text variant="date">{dayOfMonth}</Text>
      <View style={styles.names}>
        <Text variant="heading">{formatDate(date, language, 'month')}</Text>
        <Text colour="textSecondary">{formatDate(date, language, 'weekday')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  names: { flex: 1 },
});
