import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenImages } from '../components/image/ScreenImages';
import { ErrorState } from '../components/states/ErrorState';
import { UndoProvider } from '../components/undo/UndoProvider';
import { PlayerBar } from '../features/audio-guide/PlayerBar';
import { useServices } from '../services/services';
import { ContentColumn } from '../ui/layout/ContentColumn';
import { spacing } from '../ui/tokens';
import { usePalette } from '../ui/usePalette';

function RenderErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ContentColumn>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </ContentColumn>
  );
}

interface ScreenLayoutProps {
  /** The vertical edge whose safe-area inset neither a header nor the tab bar applies. */
  insetEdge: 'top' | 'bottom';
  children: ReactNode;
}

/** Gives every screen its background, its safe area and its own error boundary. */
export function ScreenLayout({ insetEdge, children }: ScreenLayoutProps): ReactNode {
  const { logError } = useServices();
  const palette = usePalette();
  // `SafeAreaView` applies its insets only after the first frame, which makes the content jump.
  const insets = useSafeAreaInsets();
  const paddingStyle = {
    paddingBottom: insetEdge === 'bottom' ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insetEdge === 'top' ? insets.top + spacing.md : 0,
  };
  return (
    <View style={[styles.screen, paddingStyle, { backgroundColor: palette.background }]}>
      <ErrorBoundary
        FallbackComponent={RenderErrorFallback}
        onError={(error) => logError('renderScreen', error)}
      >
        <ScreenImages>
          <UndoProvider>{children}</UndoProvider>
        </ScreenImages>
      </ErrorBoundary>
      <PlayerBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
