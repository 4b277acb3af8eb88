import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../services/words';
import { colors, contentColumn, GUTTER, maxTextScale, space } from '../../theme';
import { HoldButton, IconButton, Overlay, Text, useDialogProps, useSize, useWithoutToasts } from '../kit';
import { BlankBack } from './CardBack';
import { CardStage, ShowingRoom } from './CardStage';

interface Props {
  /** On the cover, which anyone may see. */
  title: string;
  /** A short line under the cover's card: "3 of 12". */
  hint?: string;
  /** One row of buttons on the cover. */
  actions?: ReactNode;
  /** Called when a hold ends. */
  onShown?: () => void;
  /** Gives the cover a Close button, and lets Back leave. Leave it out where secrets lie underneath. */
  onClose?: () => void;
  /** Drawn only while the button is held. */
  children: ReactNode;
}

/** Covers the whole app with a card's back, and shows its children, alone, while a button is held. */
export function HoldToShow(props: Props): ReactElement {
  return (
    <Overlay onClose={() => props.onClose?.()}>
      <Cover {...props} />
    </Overlay>
  );
}

function Cover({ title, hint, actions, onShown, onClose, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useDialogProps(t('show.title'));
  const [room, measured] = useSize();
  const [held, setHeld] = useState(false);
  useWithoutToasts(held);

  function hold(begun: boolean): void {
    setHeld(begun);
    if (!begun) onShown?.();
  }

  const below = (
    <>
      {hint ? (
        <Text center maxFontSizeMultiplier={maxTextScale.title}>
          {hint}
        </Text>
      ) : null}
      {actions}
    </>
  );
  const back = (
    <CardStage lead={title} below={below}>
      {(width) => <BlankBack width={width} />}
    </CardStage>
  );
  return (
    <View
      {...dialog}
      style={[styles.backdrop, { paddingTop: top + space.sm, paddingBottom: bottom + space.md }]}
    >
      <View {...measured} style={styles.room}>
        <View style={styles.centered}>
          {room && <ShowingRoom value={room}>{held ? children : back}</ShowingRoom>}
        </View>
        {onClose && !held && (
          <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
        )}
      </View>
      <Text variant="caption" center allowFontScaling={false} style={styles.letGo}>
        {held && t('show.letGo')}
      </Text>
      <HoldButton oneLine label={t('show.hold')} onHold={hold} style={styles.hold} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingHorizontal: GUTTER, backgroundColor: colors.abyss, userSelect: 'none' },
  room: { ...contentColumn, flex: 1 },
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  close: { alignSelf: 'flex-end' },
  letGo: { height: space.xl },
  // Tall, as it is held without looking.
  hold: { ...contentColumn, height: 68 },
});
