import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { acceptPress } from './tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. No control is without one. */
  label: string;
  /** It stays where it is when pressed, so each of several quick taps may count. */
  repeatable?: boolean;
  style?: ViewProps['style'];
}

/** A key that is struck again sooner than this was struck twice for one purpose. */
const DOUBLE_STROKE_MS = 250;

type KeyEvent = GestureResponderEvent & { key: string; repeat: boolean };

/** Every control is one of these, so that none answers a double tap or a held key twice. */
export function Touchable({
  label,
  role = 'button',
  repeatable,
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const lastStroke = useRef(-Infinity);
  const press = (event: GestureResponderEvent): void => {
    if (acceptPress(event, repeatable)) onPress?.(event);
  };
  const browserKeys: object = {
    onKeyDownCapture(event: KeyEvent) {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      const isDouble = event.timeStamp - lastStroke.current < DOUBLE_STROKE_MS;
      if (event.repeat || isDouble) {
        event.preventDefault();
        event.stopPropagation();
      } else if (!repeatable) lastStroke.current = event.timeStamp;
    },
    // The space bar presses buttons only, and people expect it of toggles too.
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      press(event);
    },
  };
  return (
    <Pressable
      {...rest}
      {...browserKeys}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
