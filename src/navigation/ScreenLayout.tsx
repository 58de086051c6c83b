import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { ErrorState } from '../components/ErrorState';
import { ContentColumn } from '../ui/ContentColumn';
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
  /** The vertical edge that neither a header nor the tab bar keeps clear of the system bars. */
  insetEdge: Extract<Edge, 'top' | 'bottom'>;
  children: ReactNode;
}

/** Gives every screen its background, its safe area and its own error boundary. */
export function ScreenLayout({ insetEdge, children }: ScreenLayoutProps): ReactNode {
  const palette = usePalette();
  return (
    <SafeAreaView
      edges={[insetEdge, 'left', 'right']}
      style={[styles[insetEdge], { backgroundColor: palette.background }]}
    >
      <ErrorBoundary FallbackComponent={RenderErrorFallback}>{children}</ErrorBoundary>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  top: { flex: 1, paddingTop: spacing.md },
  bottom: { flex: 1 },
});
