import { create } from 'zustand';
import type { Role } from '../../data/types';

export const useShownRole = create<{ role: Role | null }>(() => ({ role: null }));

/** Opens a role's page of the guide over whatever is on screen. */
export function showRole(role: Role): void {
  useShownRole.setState({ role });
}

export function hideRole(): void {
  useShownRole.setState({ role: null });
}
