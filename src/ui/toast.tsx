import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Inline, layout } from './layout';
import { Text } from './text';
import { radius, size, space, themed } from './theme';

interface Toast {
  message: string;
  fault?: boolean;
  action?: { label: string; run(): void };
}

/** Null takes the current toast away. */
type ShowToast = (toast: Toast | null) => void;

const BRIEF_MS = 3000;
const LONG_MS = 8000;
/** Clears the tab bar and the bars of buttons. */
const LIFT = 88;

const CurrentToast = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, show] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => show(null), toast.action || toast.fault ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={show}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  return use(ShowToastContext);
}

export function ToastHost({ faultsOnly }: { faultsOnly?: boolean }): ReactElement {
  const styles = useStyles();
  const show = useToast();
  const toast = use(CurrentToast);
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const act = (): void => {
    show(null);
    toast?.action?.run();
  };
  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (toast.fault || !faultsOnly) && (
        <Inline style={styles.toast}>
          <Text variant="small" color="onInverse" style={[layout.shrink, styles.message]}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button compact kind="inverse" label={toast.action.label} onPress={act} />
          )}
        </Inline>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: space.lg,
      right: space.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: size.sheet,
      gap: 0,
      paddingHorizontal: space.xs,
      borderRadius: radius.control,
      backgroundColor: colors.inverse,
    },
    message: { padding: space.md },
  }),
);
