import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { NOTICE_LOOKS, type NoticeTone } from './Notice';
import { RowLabel } from './Rows';
import { useAnnouncement } from './useAnnouncement';

const useToastsHidden = create(() => false);

/** While `hidden`, no toast is drawn. */
export function useWithoutToasts(hidden: boolean): void {
  useLayoutEffect(() => {
    useToastsHidden.setState(hidden);
    return () => useToastsHidden.setState(false);
  }, [hidden]);
}

function Message({ type, text1 = '', text2 }: ToastConfigParams<unknown>): ReactElement | null {
  const { icon, color } = NOTICE_LOOKS[type as NoticeTone];
  useAnnouncement(text1);
  if (useToastsHidden()) return null;
  return (
    <Row role="alert" aria-live="assertive" gap={space.md} style={[styles.toast, { borderColor: color }]}>
      <Icon name={icon} size={24} color={color} />
      <RowLabel label={text1} hint={text2} style={styles.words} />
    </Row>
  );
}

const CONFIG: ToastConfig = Object.fromEntries(
  Object.keys(NOTICE_LOOKS).map((tone) => [
    tone,
    (toast: ToastConfigParams<unknown>) => toast.isVisible && <Message {...toast} />,
  ]),
);

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + space.sm} swipeable={false} visibilityTime={3500} />;
}

const styles = StyleSheet.create({
  toast: {
    // It lies over the header, whose buttons must go on working.
    pointerEvents: 'none',
    width: '92%',
    maxWidth: 480,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.lg,
    backgroundColor: colors.well,
    boxShadow: '0 8px 24px rgba(0,0,0,0.55)',
  },
  words: { flex: 1 },
});
