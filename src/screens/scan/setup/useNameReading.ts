import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import { afterRead, NO_READING } from '../../../engine/scan';
import { services } from '../../../services';
import { useScan } from '../../../stores/scan';
import type { Lens } from '../camera/LiveCamera';

export type ReadingStatus = 'reading' | 'read' | 'unreadable' | 'broken' | 'typing';

const PAUSE_MS = 250;
const UNREADABLE_AFTER_MS = 4000;

/** Reads whatever name is under the guide, again and again, and offers it until the moderator starts to type. */
export function useNameReading(lens: RefObject<Lens | null>): { status: ReadingStatus; stop: () => void } {
  const [status, setStatus] = useState<ReadingStatus>('reading');
  const active = useIsFocused() && status !== 'typing' && status !== 'broken';

  useEffect(() => {
    let running = active;
    async function keepReading(): Promise<void> {
      const startedAt = Date.now();
      let reading = NO_READING;
      while (running) {
        const line = await lens.current?.capture(({ uri }) => services().nameReader.read(uri));
        if (!running) return;
        reading = afterRead(reading, line ?? null);
        useScan.getState().offerName(reading.shown);
        if (reading.shown !== null) setStatus('read');
        else if (Date.now() - startedAt > UNREADABLE_AFTER_MS) setStatus('unreadable');
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    }
    keepReading().catch(() => setStatus('broken'));
    return () => {
      running = false;
    };
  }, [active, lens]);

  return { status, stop: () => setStatus('typing') };
}
