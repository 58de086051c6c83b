import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlacePickerSheet } from '../../components/place/PlacePickerSheet';
import { WorkPicker } from '../../components/work/picker/WorkPicker';
import type { JournalEntryInput } from '../../domain/library/records';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { Sheet } from '../../ui/layout/Sheet';
import { LinkedPlaceRow, LinkedWorkRow } from './LinkedRows';

type SubjectIds = Pick<JournalEntryInput, 'placeId' | 'workId'>;

interface SubjectFieldProps extends SubjectIds {
  onChange: (changes: Partial<SubjectIds>) => void;
}

/** The entry's work or place, or else the buttons that select one. */
export function SubjectField({ workId, placeId, onChange }: SubjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<'work' | 'place' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  function selectSubject(changes: Partial<SubjectIds>): void {
    onChange(changes);
    closePicker();
  }

  return (
    <View>
      {workId !== null && (
        <LinkedWorkRow workId={workId} onUnlink={() => onChange({ workId: null })} />
      )}
      {placeId !== null && (
        <LinkedPlaceRow placeId={placeId} onUnlink={() => onChange({ placeId: null })} />
      )}
      {workId === null && placeId === null && (
        <ButtonRow>
          <Button
            label={t('journal.linkWork')}
            icon={ImageIcon}
            onPress={() => setOpenPicker('work')}
          />
          <Button
            label={t('journal.linkPlace')}
            icon={MapPin}
            onPress={() => setOpenPicker('place')}
          />
        </ButtonRow>
      )}
      <Sheet title={t('journal.linkWork')} isOpen={openPicker === 'work'} onClose={closePicker}>
        <WorkPicker onSelect={(id) => selectSubject({ workId: id })} />
      </Sheet>
      <PlacePickerSheet
        title={t('journal.linkPlace')}
        isOpen={openPicker === 'place'}
        onClose={closePicker}
        onSelect={(id) => selectSubject({ placeId: id })}
      />
    </View>
  );
}
