import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '../../data/types';

interface Measured {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A hidden screen keeps the size that it last had, and a difference in rounding is no change. */
function resized(last: Size | null, { width, height }: Size): Size | null {
  const same = last && Math.abs(last.width - width) < 1 && Math.abs(last.height - height) < 1;
  return same || width === 0 ? last : { width, height };
}

/** The size of the view that gets these props. It is null at first, and known before the first frame is drawn. */
export function useSize(): [size: Size | null, props: Measured] {
  const [size, setSize] = useState<Size | null>(null);
  const ref = useRef<View>(null);
  useLayoutEffect(() => {
    const box = ref.current?.getBoundingClientRect();
    if (box) setSize((last) => resized(last, box));
  }, []);
  return [size, { ref, onLayout: ({ nativeEvent: { layout } }) => setSize((last) => resized(last, layout)) }];
}
