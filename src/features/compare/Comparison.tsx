import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkPicker } from '../../components/work/picker/WorkPicker';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Sheet } from '../../ui/layout/Sheet';
import { layout } from '../../ui/tokens';
import { ComparisonTable } from './ComparisonTable';
import { EmptySlot } from './EmptySlot';
import { assignSlot, type Slot, type SlotPair } from './model/slots';
import { useWorkPairQuery } from './useWorkPairQuery';
import { WorkSlot } from './WorkSlot';

export function Comparison({ initialWorkIds }: { initialWorkIds: SlotPair<string> }): ReactNode {
  const { t } = useTranslation();
  const [workIds, setWorkIds] = useState(initialWorkIds);
  const [editedSlot, setEditedSlot] = useState<Slot | null>(null);
  const pairQuery = useWorkPairQuery(workIds);

  function selectWork(workId: string): void {
    if (editedSlot) setWorkIds(assignSlot(workIds, editedSlot, workId));
    setEditedSlot(null);
  }

  return (
    <QueryContent query={pairQuery}>
      {({ left, right }) => (
        <>
          <ScrollScreen>
            <ScreenTitle title={t('work.compare')} />
            <View style={styles.slots}>
              <WorkSlot slot="left" work={left} onReplace={() => setEditedSlot('left')} />
              {right ? (
                <WorkSlot slot="right" work={right} onReplace={() => setEditedSlot('right')} />
              ) : (
                <EmptySlot onPress={() => setEditedSlot('right')} />
              )}
            </View>
            <ComparisonTable works={right ? [left, right] : [left]} />
          </ScrollScreen>
          <Sheet
            title={t('compare.chooseWork')}
            isOpen={editedSlot !== null}
            onClose={() => setEditedSlot(null)}
          >
            <WorkPicker
              referenceWork={editedSlot === 'left' && right ? right : left}
              excludedIds={right ? [left.id, right.id] : [left.id]}
              onSelect={selectWork}
            />
          </Sheet>
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: layout.gutter },
});
