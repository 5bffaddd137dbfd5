import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUARD_REACH, guardedTap, onGuardChange } from './tap-guard';

/** A browser would take the focus from a field, and select the nearest word. */
const KEEP_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

/**
 * Covers the guarded spot, for what takes taps without asking the guard: switches, text fields and
 * the zoomed picture. Each window needs its own, and a sheet is a window.
 */
export function TapShield(): ReactElement | null {
  const tap = useSyncExternalStore(onGuardChange, guardedTap);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      {...KEEP_FOCUS}
      style={[styles.shield, { left: tap.x - GUARD_REACH, top: tap.y - GUARD_REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * GUARD_REACH,
    height: 2 * GUARD_REACH,
    cursor: 'pointer',
  },
});
