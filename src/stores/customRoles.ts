import { create } from 'zustand';
import { indexRoles, type RoleIndex } from '../data/catalog';
import type { Role } from '../data/types';
import { saveChange } from '../services/storage/saveQueue';

export interface CustomRoles {
  roles: Role[];
  /** Deleted roles. They are no longer offered, but the decks that hold them still work. */
  retired: Role[];
  /** Every role that a deck can name: bundled, custom and retired. */
  index: RoleIndex;
}

interface CustomRolesStore extends CustomRoles {
  save: (role: Role) => void;
  remove: (id: string) => void;
  /** Keeps a role for the decks that name it, without offering it. */
  retire: (role: Role) => void;
}

export function customRolesOf(roles: Role[], retired: Role[]): CustomRoles {
  return { roles, retired, index: indexRoles([...roles, ...retired]) };
}

export const useCustomRoles = create<CustomRolesStore>((set, get) => {
  function put(role: Role, isRetired: boolean, isDelete = false): void {
    const roles = get().roles.filter(({ id }) => id !== role.id);
    const retired = get().retired.filter(({ id }) => id !== role.id);
    (isRetired ? retired : roles).push(role);
    set(customRolesOf(roles, retired));
    saveChange({ place: 'customRoles', key: role.id, value: { role, retired: isRetired } }, { isDelete });
  }

  return {
    ...customRolesOf([], []),
    save: (role) => put(role, false),
    remove(id) {
      const role = get().roles.find((offered) => offered.id === id);
      if (role) put(role, true, true);
    },
    retire: (role) => put(role, true),
  };
});

export function useRoleIndex(): RoleIndex {
  return useCustomRoles((store) => store.index);
}
