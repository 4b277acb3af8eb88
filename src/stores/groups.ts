import { create } from 'zustand';
import { phrase, type Phrase } from '../engine/messages';
import { cleanText, nameKey } from '../engine/names';
import { unusableName, type Group } from '../engine/people';
import { saveChange } from '../services/storage/saveQueue';

interface GroupsStore {
  groups: ReadonlyMap<string, Group>;
  /** Makes or changes a group, and gives the reason when its name is refused. */
  save: (id: string, group: Group) => Phrase | null;
  remove: (id: string) => void;
}

export const useGroups = create<GroupsStore>((set, get) => ({
  groups: new Map(),

  save(id, { name: typed, memberIds }) {
    const { groups } = get();
    const name = cleanText(typed);
    const isTaken = [...groups].some(([key, other]) => key !== id && nameKey(other.name) === nameKey(name));
    const problem = isTaken ? phrase('people.groupNameTaken', { name }) : unusableName(name);
    if (problem && name !== groups.get(id)?.name) return problem;
    const value = { name, memberIds };
    set({ groups: new Map(groups).set(id, value) });
    saveChange({ place: 'groups', key: id, value });
    return null;
  },

  remove(id) {
    set({ groups: new Map([...get().groups].filter(([key]) => key !== id)) });
    saveChange({ place: 'groups', key: id, value: null });
  },
}));
