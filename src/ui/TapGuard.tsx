import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface TapGuardProps {
  /** Identifies what is on the screen. */
  contentKey: string;
  /** Also guards right after mounting, for content that a tap has just opened. */
  shouldGuardOnMount?: boolean;
}

/**
 * Absorbs touches briefly after contentKey changes, so the second tap of a double tap cannot
 * press whatever has appeared under the finger.
 */
export function TapGuard({ contentKey, shouldGuardOnMount = false }: TapGuardProps): ReactNode {
  const [unguardedKey, setUnguardedKey] = useState(shouldGuardOnMount ? null : contentKey);
  const isGuarding = contentKey !== unguardedKey;

  useEffect(() => {
    if (!isGuarding) return undefined;
    const timer = setTimeout(() => setUnguardedKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey, isGuarding]);

  return isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
