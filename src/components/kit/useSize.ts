import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's own size, null until it is laid out. A hidden screen keeps the size that it last had. */
export function useSize(): [size: Size | null, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
