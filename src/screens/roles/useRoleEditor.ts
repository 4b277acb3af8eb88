import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useLastingState, useLeaveGuard } from '../../components/kit';
import {
  BLANK_ROLE_FORM,
  buildCustomRole,
  changeRoleForm,
  customRoleProblems,
  formOf,
  type CustomRoleForm,
  type CustomRoleProblems,
} from '../../engine/catalog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { newId } from '../../services/entropy';
import { forTable, words } from '../../services/words';
import { deleteCustomRole, saveCustomRole } from '../../stores/customRoleEdits';
import { useCustomRoles } from '../../stores/customRoles';
import { mayDeleteRole, maySaveRole } from './confirmRoleChange';

type SaveOutcome = 'saved' | 'badName' | 'declined';

export interface RoleEditor {
  isNew: boolean;
  form: CustomRoleForm;
  /** The refusals to show now: an untouched name is not one until Save. */
  problems: CustomRoleProblems;
  canSave: boolean;
  change: (patch: Partial<CustomRoleForm>) => void;
  setWeightProblem: (problem: string | null) => void;
  save: () => Promise<SaveOutcome>;
  remove: () => Promise<void>;
}

export function useRoleEditor(roleId: string | undefined): RoleEditor {
  const navigation = useAppNavigation();
  const store = useCustomRoles();
  const [id] = useState(() => roleId ?? newId());
  const [original] = useState(store.index.get(id));
  const untouched = original ? formOf(original) : BLANK_ROLE_FORM;
  const [form, setForm] = useLastingState('form', untouched);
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
    [words, forTable.words],
  );
  const problems = form.name === '' && stage === 'editing' ? { ...found, name: null } : found;

  async function save(): Promise<SaveOutcome> {
    if (found.name) {
      setStage('refused');
      return 'badName';
    }
    const role = buildCustomRole(id, form);
    if (!(await maySaveRole(role))) return 'declined';
    saveCustomRole(role);
    setStage('finished');
    return 'saved';
  }

  async function remove(): Promise<void> {
    if (!original || !(await mayDeleteRole(original))) return;
    deleteCustomRole(id);
    setStage('finished');
  }

  return {
    isNew: !original,
    form,
    problems,
    canSave: !problems.name && !problems.words && !weightProblem,
    change: (patch) => setForm((last) => changeRoleForm(last, patch)),
    setWeightProblem,
    save,
    remove,
  };
}
