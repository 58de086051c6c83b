import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { Action } from '../controls/action';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';
import { ContentColumn } from './ContentColumn';

/** Lets a nested sheet report whether it covers its parent sheet. */
const ParentSheetContext = createContext<(isCovered: boolean) => void>(() => undefined);

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Rendered in the header, where the keyboard cannot cover it. */
  primaryAction?: Action;
  onShow?: () => void;
  onClose: () => void;
  /** A `List` or a `ScrollScreen`. It is mounted only while the sheet is visible. */
  children: ReactNode;
}

/** The app's only modal: the system page sheet on iOS, and a full-screen dialog on Android. */
export function Sheet({
  title,
  isOpen,
  primaryAction,
  onShow,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const isScreenFocused = useIsFocused();
  // When iOS is asked to dismiss a covered sheet, it dismisses only the covering one, and the
  // covered one can never be closed. So a sheet stays visible until its nested sheet is dismissed.
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = useContext(ParentSheetContext);
  // An unmounted modal does not call `onDismiss`.
  useEffect(() => () => setIsParentCovered(false), [setIsParentCovered]);

  function handleShow(): void {
    if (Platform.OS === 'ios') setIsParentCovered(true);
    onShow?.();
  }

  return (
    <Modal
      // A link can open another screen, which the sheet would otherwise cover.
      visible={(isOpen && isScreenFocused) || isCovered}
      animationType={isMotionReduced ? 'none' : 'slide'}
      presentationStyle="pageSheet"
      backdropColor={palette.background}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={handleShow}
      onDismiss={() => setIsParentCovered(false)}
      // Called for Android's back button and for a downward swipe on iOS.
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window with its own insets. */}
      <SafeAreaProvider style={{ backgroundColor: palette.background }}>
        <SafeAreaView style={styles.fill}>
          <ContentColumn style={styles.header}>
            {/* Yoga resolves the title's `minWidth` against the parent of the row. */}
            <View style={styles.row}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <View style={styles.buttons}>
                {primaryAction && <Button {...primaryAction} variant="primary" />}
                <IconButton label={t('common.close')} icon={X} onPress={onClose} />
              </View>
            </View>
          </ContentColumn>
          <ParentSheetContext value={setIsCovered}>{children}</ParentSheetContext>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingRight: spacing.xs, paddingVertical: spacing.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    // The title moves below buttons that leave it less than its `minWidth`.
    flexWrap: 'wrap-reverse',
    rowGap: spacing.xs,
  },
  title: { flex: 1, minWidth: '55%' },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
