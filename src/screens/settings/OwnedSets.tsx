import { useState, type ReactElement } from 'react';
import { CheckRow, Notice, RowsCard, Section } from '../../components/kit';
import { CARD_SETS } from '../../data/catalog';
import { offeredRoles } from '../../engine/catalog';
import { setsProblem } from '../../engine/deck';
import { counted } from '../../engine/wording';
import { useSettings } from '../../stores/settings';

export function OwnedSets(): ReactElement {
  const owned = useSettings((settings) => settings.ownedSetIds);
  const [problem, setProblem] = useState<string | null>(null);

  function change(id: string, has: boolean): void {
    const ownedSetIds = has ? [...owned, id] : owned.filter((other) => other !== id);
    const refusal = setsProblem(ownedSetIds);
    setProblem(refusal);
    if (!refusal) useSettings.getState().update({ ownedSetIds });
  }

  return (
    <Section title="Card sets I own" hint="An expansion needs a core box.">
      <RowsCard>
        {CARD_SETS.map(({ id, name, core }) => (
          <CheckRow
            key={id}
            label={name}
            hint={`${core ? 'Core box' : 'Expansion'} · ${counted(offeredRoles([id], []).length, 'role')}`}
            value={owned.includes(id)}
            onChange={(has) => change(id, has)}
          />
        ))}
      </RowsCard>
      <Notice text={problem} />
    </Section>
  );
}
