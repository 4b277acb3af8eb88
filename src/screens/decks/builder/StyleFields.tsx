import type { ReactElement } from 'react';
import { RowsCard, Segmented, SwitchRow } from '../../../components/kit';
import { DIFFICULTIES, GAME_LENGTHS } from '../../../data/types';
import { capitalized } from '../../../engine/wording';
import { useBuilder } from '../../../stores/builder';
import { useSettings } from '../../../stores/settings';

function optionsOf<Value extends string>(values: readonly Value[]): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: capitalized(value) }));
}

export function StyleFields(): ReactElement {
  const { draft, change } = useBuilder();
  return (
    <RowsCard>
      <Segmented
        label="Length"
        options={optionsOf(GAME_LENGTHS)}
        value={draft.length}
        onChange={(length) => change({ length })}
      />
      <Segmented
        label="Difficulty"
        options={optionsOf(DIFFICULTIES)}
        value={draft.difficulty}
        onChange={(difficulty) => change({ difficulty })}
      />
    </RowsCard>
  );
}

export function SwitchFields(): ReactElement {
  const { draft, change } = useBuilder();
  const { wildCards, update } = useSettings();
  return (
    <RowsCard>
      <SwitchRow
        label="Wild cards"
        hint="Wolf allies, solo roles and vampires"
        value={wildCards}
        onChange={(on) => update({ wildCards: on })}
      />
      <SwitchRow
        label="Show role info"
        hint="What each card in the deck does"
        value={draft.showRoleInfo}
        onChange={(showRoleInfo) => change({ showRoleInfo })}
      />
    </RowsCard>
  );
}
