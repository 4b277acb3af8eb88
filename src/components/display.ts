import { useEffect } from 'react';
import { services } from '../services';

export function useScreenAwake(wanted = true): void {
  useEffect(() => (wanted ? services().display.keepAwake() : undefined), [wanted]);
}

export function useHiddenFromAppSwitcher(wanted = true): void {
  useEffect(() => (wanted ? services().display.hideFromAppSwitcher() : undefined), [wanted]);
}
