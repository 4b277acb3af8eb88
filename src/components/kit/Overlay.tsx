// Sheets are layers of one view, not native modals: iOS shows only one of those at a time, and
// they would cover the toasts.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  memo,
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { services } from '../../services';
import { LayerId, openLayer, useIsLayerCovered, useOpenLayers } from './layers';
import { PreloadBoundary, Preloaded, Unhurried } from './Preload';

const useContents = create<ReadonlyMap<string, ReactNode>>(() => new Map());

function putLayer(id: string, content: ReactNode): void {
  useContents.setState((contents) => new Map(contents).set(id, content), true);
}

function removeLayer(id: string): void {
  useContents.setState((contents) => new Map([...contents].filter(([key]) => key !== id)), true);
}

/** A store's update can't be interrupted, so unhurried contents follow in one that can. */
function Filling({ unhurried, children }: { unhurried: boolean; children: ReactNode }): ReactNode {
  return (useDeferredValue(true, !unhurried) || !unhurried) && children;
}

interface Props {
  /** Called by the back button while this is the top layer. */
  onClose: () => void;
  children: ReactNode;
}

/** Draws its children over the whole app for as long as it is mounted. */
export function Overlay({ onClose, children }: Props): null {
  const id = useId();
  const preloaded = use(Preloaded);
  const unhurried = use(Unhurried);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const close = useEffectEvent(onClose);

  useEffect(() => (preloaded ? undefined : services().backButton.listen(() => close())), [preloaded]);
  useLayoutEffect(() => {
    if (preloaded) return undefined;
    Keyboard.dismiss();
    return openLayer(id);
  }, [id, preloaded]);
  useLayoutEffect(() => () => removeLayer(id), [id]);
  useLayoutEffect(() => {
    putLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Filling unhurried={unhurried}>{children}</Filling>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [id, navigation, route, unhurried, children]);
  return null;
}

/** For the view that holds an overlay's contents. A preloaded one must not take a screen reader's whole attention. */
export function useDialogProps(label: string): ViewProps {
  return use(Preloaded) ? {} : { role: 'dialog', 'aria-modal': true, 'aria-label': label };
}

/** The screens' own has no id. */
const Layer = memo(function Layer({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  const level = useOpenLayers((ids) => ids.indexOf(id ?? '') + 1);
  const covered = useIsLayerCovered(id);
  const preloaded = id !== undefined && level === 0;
  // `inert` keeps a browser's Tab key out of what is covered. It restyles all of that, so the sheet is drawn first.
  const inert = useDeferredValue(covered) && covered && !preloaded;
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      {...{ inert }}
      style={[StyleSheet.absoluteFill, preloaded ? styles.unseen : { zIndex: level }]}
    >
      <LayerId value={id}>
        <PreloadBoundary preloaded={preloaded}>{children}</PreloadBoundary>
      </LayerId>
    </View>
  );
});

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const contents = [...useContents()];
  return (
    <View style={styles.host}>
      <Layer>{children}</Layer>
      {contents.map(([id, content]) => (
        <Layer key={id} id={id}>
          {content}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  // A browser would still find, focus and copy what is only clear.
  unseen: {
    opacity: 0,
    ...Platform.select({ web: { visibility: 'hidden' }, default: { pointerEvents: 'none' } }),
  },
});
