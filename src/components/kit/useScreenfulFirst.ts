import { startTransition, use, useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { Preloaded } from './Preload';

/** About as long as a screen takes to slide in. Nobody scrolls sooner. */
const SETTLE_MS = 300;
const LARGE_PHONE = 440 * 956;

/** The items that a phone shows at once, and then all of them, so that a long list opens as fast as a short one. */
export function useScreenfulFirst<T>(items: readonly T[], screenful = 16): readonly T[] {
  const [settled, setSettled] = useState(false);
  const preloaded = use(Preloaded);
  useEffect(() => {
    if (preloaded) return undefined;
    const timer = setTimeout(() => startTransition(() => setSettled(true)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [preloaded]);
  const { width, height } = Dimensions.get('window');
  const most = screenful * Math.ceil((width * height) / LARGE_PHONE);
  return settled || items.length <= most ? items : items.slice(0, most);
}
