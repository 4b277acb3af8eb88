import { create } from 'zustand';
import { indexRoles, type RoleIndex } from '../data/catalog';
import type { Role } from '../data/types';
import { saveChange } from '../services/storage/saveQueue';

interface CustomRoles {
  roles: Role[];
  /** Deleted roles. They are no longer offered, but the decks that hold them still work. */
  retired: Role[];
  /** Every role that a deck can name: bundled, custom and retired. */
  index: RoleIndex;
}

interface CustomRolesStore extends CustomRoles {
  save: (role: Role) => void;
  remove: (id: string) => void;
  /** Takes back, as retired, any of a game's own copies whose row was lost to damage. */
  recover: (copies: readonly Role[]) => void;
}

export function customRolesOf(roles: Role[], retired: Role[]): CustomRoles {
  return { roles, retired, index: indexRoles([...roles, ...retired]) };
}

export const useCustomRoles = create<CustomRolesStore>((set, get) => {
  function shelve(role: Role, isRetired: boolean): void {
    const roles = get().roles.filter(({ id }) => id !== role.id);
    const retired = get().retired.filter(({ id }) => id !== role.id);
    (isRetired ? retired : roles).push(role);
    set(customRolesOf(roles, retired));
    saveChange({ place: 'customRoles', key: role.id, value: { role, retired: isRetired } });
  }

  return {
    ...customRolesOf([], []),
    save: (role) => shelve(role, false),
    remove(id) {
      const role = get().roles.find((offered) => offered.id === id);
      if (role) shelve(role, true);
    },
    recover(copies) {
      for (const role of copies) if (!get().index.has(role.id)) shelve(role, true);
    },
  };
});

export function useRoleIndex(): RoleIndex {
  return useCustomRoles((store) => store.index);
}
