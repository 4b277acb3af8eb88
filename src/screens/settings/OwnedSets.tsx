import type { ReactElement } from 'react';
import { CheckRow, Notice, RowsCard, Section } from '../../components/kit';
import { CARD_SETS } from '../../data/catalog';
import { offeredRoles } from '../../engine/catalog';
import { counted } from '../../engine/wording';
import { useOwnedSets } from '../../stores/ownedSets';

export function OwnedSets(): ReactElement {
  const { ownedSetIds, refusal, setOwned } = useOwnedSets();
  return (
    <Section title="Card sets I own" hint="An expansion needs a core box.">
      <RowsCard>
        {CARD_SETS.map(({ id, name, core }) => (
          <CheckRow
            key={id}
            label={name}
            hint={`${core ? 'Core box' : 'Expansion'} · ${counted(offeredRoles([id], []).length, 'role')}`}
            value={ownedSetIds.includes(id)}
            onChange={(has) => setOwned(id, has)}
          />
        ))}
      </RowsCard>
      <Notice text={refusal} />
    </Section>
  );
}
