import type { ReactElement } from 'react';
import { CheckRow, RowsCard } from '../../../components/kit';
import { CARD_SETS } from '../../../data/catalog';
import { t } from '../../../services/words';

export interface SetChoice {
  setIds: readonly string[];
  custom: boolean;
}

interface Props {
  value: SetChoice;
  hasCustomRoles: boolean;
  onChange: (value: SetChoice) => void;
}

export function SetChoices({ value, hasCustomRoles, onChange }: Props): ReactElement {
  function choose(setId: string, chosen: boolean): void {
    const others = value.setIds.filter((id) => id !== setId);
    onChange({ ...value, setIds: chosen ? [...others, setId] : others });
  }

  return (
    <RowsCard>
      {CARD_SETS.map(({ id, label }) => (
        <CheckRow
          key={id}
          label={t(label)}
          value={value.setIds.includes(id)}
          onChange={(chosen) => choose(id, chosen)}
        />
      ))}
      {hasCustomRoles && (
        <CheckRow
          label={t('scan.labels.customRoles')}
          value={value.custom}
          onChange={(custom) => onChange({ ...value, custom })}
        />
      )}
    </RowsCard>
  );
}
