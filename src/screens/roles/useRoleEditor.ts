import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { ask, toast, useLeaveGuard } from '../../components/kit';
import type { Role } from '../../data/types';
import {
  BLANK_ROLE_FORM,
  buildCustomRole,
  customRoleProblems,
  decksStoppedBy,
  formOf,
  withRoleReplaced,
  type CustomRoleForm,
  type CustomRoleProblems,
} from '../../engine/catalog';
import { counted } from '../../engine/wording';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { newId } from '../../services/entropy';
import { useCustomRoles } from '../../stores/customRoles';
import { useDecks } from '../../stores/decks';

export interface RoleEditor {
  isNew: boolean;
  form: CustomRoleForm;
  /** The refusals to show now: an untouched name is not one until Save. */
  problems: CustomRoleProblems;
  canSave: boolean;
  change: (patch: Partial<CustomRoleForm>) => void;
  setWeightProblem: (problem: string | null) => void;
  /** False when the name is refused. */
  save: () => boolean;
  remove: () => Promise<void>;
}

/** A saved deck that the edit would stop from starting gets a retired copy of the role as it was. */
function shelterDecks(original: Role, edited: Role): void {
  const roles = useCustomRoles.getState();
  const { decks, save } = useDecks.getState();
  const stopped = decksStoppedBy(edited, decks, roles.index);
  if (stopped.length === 0) return;
  const copy = { ...original, id: newId() };
  roles.save(copy);
  roles.remove(copy.id);
  for (const deck of stopped) save(withRoleReplaced(deck, original.id, copy.id), deck.id);
  toast.info(
    `The old ${original.name} stays in ${counted(stopped.length, 'deck', 'decks')}`,
    'The new one would leave no game to play.',
  );
}

export function useRoleEditor(roleId: string | undefined): RoleEditor {
  const navigation = useAppNavigation();
  const store = useCustomRoles();
  const [id] = useState(() => roleId ?? newId());
  const [original] = useState(store.index.get(id));
  const untouched = original ? formOf(original) : BLANK_ROLE_FORM;
  const [form, setForm] = useState(untouched);
  const [weightProblem, setWeightProblem] = useState<string | null>(null);
  const [stage, setStage] = useState<'editing' | 'refused' | 'finished'>('editing');

  useLeaveGuard(stage !== 'finished' && !shallow(form, untouched));
  // Leaving waits a render, so that the guard has been lifted.
  useEffect(() => {
    if (stage === 'finished') navigation.goBack();
  }, [stage, navigation]);

  const found = customRoleProblems(
    form,
    store.roles.filter((role) => role.id !== id),
  );
  const problems = form.name === '' && stage === 'editing' ? { ...found, name: null } : found;

  function save(): boolean {
    setStage(found.name ? 'refused' : 'finished');
    if (found.name) return false;
    const role = buildCustomRole(id, form);
    if (original) shelterDecks(original, role);
    store.save(role);
    return true;
  }

  async function remove(): Promise<void> {
    const sure = await ask({
      title: `Delete ${untouched.name}?`,
      message: 'Saved decks and games that hold it will keep it.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!sure) return;
    store.remove(id);
    setStage('finished');
  }

  return {
    isNew: !original,
    form,
    problems,
    canSave: !problems.name && !problems.words && !weightProblem,
    change: (patch) => setForm((last) => ({ ...last, ...patch })),
    setWeightProblem,
    save,
    remove,
  };
}
