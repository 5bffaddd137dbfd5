import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themed } from './theme';

export interface Progress {
  done: number;
  total: number;
}

interface Props extends Progress {
  label: string;
  /** On a toast's ground. */
  inverse?: boolean;
}

export function ProgressBar({ label, done, total, inverse }: Props): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, inverse && styles.inverseTrack]}
    >
      <View style={[styles.fill, inverse && styles.inverseFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    track: {
      height: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.sunken,
      overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
    inverseTrack: { backgroundColor: colors.inverseLine },
    inverseFill: { backgroundColor: colors.inverseAccent },
  }),
);
