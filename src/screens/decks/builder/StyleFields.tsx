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
  const change = useBuilder((builder) => builder.change);
  const length = useBuilder((builder) => builder.draft.length);
  const difficulty = useBuilder((builder) => builder.draft.difficulty);
  return (
    <RowsCard>
      <Segmented
        label="Length"
        options={optionsOf(GAME_LENGTHS)}
        value={length}
        onChange={(value) => change({ length: value })}
      />
      <Segmented
        label="Difficulty"
        options={optionsOf(DIFFICULTIES)}
        value={difficulty}
        onChange={(value) => change({ difficulty: value })}
      />
    </RowsCard>
  );
}

export function SwitchFields(): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const showRoleInfo = useBuilder((builder) => builder.draft.showRoleInfo);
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
        value={showRoleInfo}
        onChange={(value) => change({ showRoleInfo: value })}
      />
    </RowsCard>
  );
}
