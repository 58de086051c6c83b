import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const PRESS_GUARD_DURATION_MS = 700;

/**
 * Fills its parent, and ignores touches for `PRESS_GUARD_DURATION_MS` after it mounts. For content
 * that replaces a button, where a further tap would press whichever control took its position.
 */
export function PressGuard({ children }: { children: ReactNode }): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), PRESS_GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    // Without `collapsable`, the change of `pointerEvents` would reparent the native children.
    <View collapsable={false} pointerEvents={isEnabled ? 'auto' : 'none'} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
