import type { ReactElement } from 'react';
import { Card, CheckRow, RowsCard, Segmented } from '../../../components/kit';
import { CARD_SETS, MAX_PLAYERS } from '../../../data/catalog';

export interface SetChoice {
  setIds: readonly string[];
  custom: boolean;
  players: number;
}

interface Props {
  value: SetChoice;
  hasCustomRoles: boolean;
  onChange: (value: SetChoice) => void;
}

const TABLE_SIZES = [12, 20, 40, MAX_PLAYERS].map((players) => ({ value: players, label: `${players}` }));

export function SetChoices({ value, hasCustomRoles, onChange }: Props): ReactElement {
  function choose(setId: string, chosen: boolean): void {
    const others = value.setIds.filter((id) => id !== setId);
    onChange({ ...value, setIds: chosen ? [...others, setId] : others });
  }

  return (
    <>
      <Card>
        <Segmented
          label="Most players"
          options={TABLE_SIZES}
          value={value.players}
          onChange={(players) => onChange({ ...value, players })}
        />
      </Card>
      <RowsCard>
        {CARD_SETS.map(({ id, name }) => (
          <CheckRow
            key={id}
            label={name}
            value={value.setIds.includes(id)}
            onChange={(chosen) => choose(id, chosen)}
          />
        ))}
        {hasCustomRoles && (
          <CheckRow
            label="My custom roles"
            value={value.custom}
            onChange={(custom) => onChange({ ...value, custom })}
          />
        )}
      </RowsCard>
    </>
  );
}
