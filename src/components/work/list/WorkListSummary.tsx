import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkSummary } from '../../../domain/catalogue/work';
import type { ResultPage, WorkOrder } from '../../../domain/search/workQuery';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/Icon';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import { Sheet } from '../../../ui/layout/Sheet';
import { OptionRow } from '../../../ui/lists/OptionRow';
import { ResultSummary } from '../../../ui/lists/ResultSummary';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useIsTextLarge } from '../../../ui/useIsTextLarge';

/** `stored` begins with the works whose images are on the phone. */
export type ListOrder = WorkOrder | 'stored';

interface SortButtonProps<Order> {
  orders: readonly Order[];
  order: Order;
  /** Without a search text, `relevance` begins with the featured works, and is labelled so. */
  isSearching: boolean;
  onChangeOrder: (order: Order) => void;
}

function SortButton<Order extends ListOrder>({
  orders,
  order,
  isSearching,
  onChangeOrder,
}: SortButtonProps<Order>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatOrder(option: ListOrder): string {
    const key = option === 'relevance' && !isSearching ? 'featured' : option;
    return t(`work.list.orders.${key}`);
  }

  function selectOrder(option: Order): void {
    onChangeOrder(option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('work.list.sort')}: ${formatOrder(order)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon icon={ArrowUpDown} size={16} />
        <Text variant="captionStrong" style={styles.label}>
          {formatOrder(order)}
        </Text>
      </Touchable>
      <Sheet title={t('work.list.sort')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ScrollScreen>
          {orders.map((option) => (
            <OptionRow
              key={option}
              title={formatOrder(option)}
              isChecked={option === order}
              onPress={() => selectOrder(option)}
            />
          ))}
        </ScrollScreen>
      </Sheet>
    </>
  );
}

/** The number of works, the spelling correction and the sort order. */
export function WorkListSummary<Order extends ListOrder>({
  page: { totalCount, correctedText },
  ...sortProps
}: SortButtonProps<Order> & { page: ResultPage<WorkSummary> }): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <View style={[styles.summary, isTextLarge && styles.fullWidth]}>
        <ResultSummary
          countLabel={t('common.workCount', { count: totalCount })}
          correctedText={correctedText}
        />
      </View>
      {totalCount > 1 && <SortButton {...sortProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.xxs,
  },
  summary: { flexBasis: '30%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
  // The padding aligns the label with the text of `ResultSummary`.
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingBottom: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
