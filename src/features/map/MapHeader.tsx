import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../ui/controls/action';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsTextLarge } from '../../ui/useIsTextLarge';

/** With large text it shows only its icon, so that the header stays one row high. */
function HeaderButton({ label, icon, onPress }: Action & { icon: LucideIcon }): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={22} />
      {!isTextLarge && <Text variant="captionStrong">{label}</Text>}
    </Touchable>
  );
}

export function MapHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ContentColumn style={styles.header}>
      <Text variant="screenTitle" role="heading">
        {t('common.tabs.Map')}
      </Text>
      <View style={styles.buttons}>
        <HeaderButton
          label={t('tours.title')}
          icon={Route}
          onPress={() => navigation.navigate('Tours')}
        />
        <HeaderButton
          label={t('dayPlanner.title')}
          icon={CalendarDays}
          onPress={() => navigation.navigate('DayPlans')}
        />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: spacing.xxs,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { alignItems: 'center', gap: 2 },
});
