import { useState } from 'react';
import { create, useStore, type StoreApi } from 'zustand';
import type { PressHandlers } from './underThumb';

/** Opens and closes one sheet, and redraws only its `SheetSlot` when it does. */
export interface SheetSwitch<Subject = void> {
  /** A sheet that has a subject and is not open is coming: a thumb is down on its opener. */
  store: StoreApi<{ subject: Subject; open: boolean } | null>;
  open: (subject: Subject) => void;
  close: () => void;
  /** Gives the function that takes it back. */
  prepare: (subject: Subject) => () => void;
  /** For the control that opens it. */
  opening: (subject: Subject) => PressHandlers;
}

export function newSheetSwitch<Subject = void>(): SheetSwitch<Subject> {
  const store: SheetSwitch<Subject>['store'] = create(() => null);
  const open = (subject: Subject): void => store.setState({ subject, open: true });
  const close = (): void => store.setState(null);

  function prepare(subject: Subject): () => void {
    store.setState((shown) => shown ?? { subject, open: false });
    return () => store.setState((shown) => (shown?.open ? shown : null));
  }

  return {
    store,
    open,
    close,
    prepare,
    opening: (subject) => ({ onPress: () => open(subject), prepare: () => prepare(subject) }),
  };
}

export function useSheetSwitch<Subject = void>(): SheetSwitch<Subject> {
  return useState(newSheetSwitch<Subject>)[0];
}

export function useIsOpen<Subject>({ store }: SheetSwitch<Subject>): boolean {
  return useStore(store, (shown) => shown?.open ?? false);
}
