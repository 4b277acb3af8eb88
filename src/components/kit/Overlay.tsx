// Sheets are layers of one view, not native modals: iOS shows only one of those at a time, and
// they would cover the toasts.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { services } from '../../services';
import { Hushed } from './useAnnouncement';

/** In the order they opened. */
const useLayers = create<ReadonlyMap<string, ReactNode>>(() => new Map());

function putLayer(id: string, content: ReactNode): void {
  useLayers.setState((layers) => new Map(layers).set(id, content), true);
}

function removeLayer(id: string): void {
  useLayers.setState((layers) => new Map([...layers].filter(([key]) => key !== id)), true);
}

interface Props {
  /** Called by the back button while this is the top layer. */
  onClose: () => void;
  children: ReactNode;
}

/** Draws its children over the whole app for as long as it is mounted. */
export function Overlay({ onClose, children }: Props): null {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const close = useEffectEvent(onClose);

  useEffect(() => services().backButton.listen(() => close()), []);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);
  useLayoutEffect(() => {
    putLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>,
    );
  }, [id, navigation, route, children]);
  return null;
}

function Layer({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  // `inert` keeps a browser's Tab key out of what is covered. It restyles all of that, so the sheet is drawn first.
  const inert = useDeferredValue(covered) && covered;
  return (
    <View collapsable={false} aria-hidden={covered} {...{ inert }} style={StyleSheet.absoluteFill}>
      <Hushed value={covered}>{children}</Hushed>
    </View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const layers = [...useLayers()];
  return (
    <View style={styles.host}>
      <Layer covered={layers.length > 0}>{children}</Layer>
      {layers.map(([id, content], index) => (
        <Layer key={id} covered={index < layers.length - 1}>
          {content}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
