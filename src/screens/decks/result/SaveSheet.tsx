import type { ReactElement } from 'react';
import { TextSheet } from '../../../components/kit';
import { deckBalance, deckNameProblem } from '../../../engine/deck';
import { cleanText } from '../../../engine/names';
import { useBuilder } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';

export function SaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { draft, save } = useBuilder();
  const index = useRoleIndex();

  function saveAs(name: string): string | null {
    const problem = deckNameProblem(name);
    if (problem === null) save(cleanText(name), deckBalance(draft.roleIds, index));
    return problem;
  }

  return (
    <TextSheet title="Save deck" label="Deck name" initial={draft.name} onSave={saveAs} onClose={onClose} />
  );
}
