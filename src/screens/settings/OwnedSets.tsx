import type { ReactElement } from 'react';
import { CheckRow, Notice, RowsCard } from '../../components/kit';
import { useOwnedSets } from '../../components/settings/useOwnedSets';
import { CARD_SETS } from '../../data/catalog';
import { offeredRoles } from '../../engine/catalog';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';
import { SheetRow } from './SheetRow';

export function OwnedSets(): ReactElement {
  const ownedSetIds = useSettings((settings) => settings.ownedSetIds);
  const sets = CARD_SETS.filter(({ id }) => ownedSetIds.includes(id)).map(({ label }) => t(label));
  return (
    <SheetRow
      icon="cards"
      label={t('settings.sets')}
      summary={t('settings.setsOwned', { sets })}
      subtitle={t('settings.setsHint')}
    >
      <SetChoices />
    </SheetRow>
  );
}

function SetChoices(): ReactElement {
  const { ownedSetIds, refusal, setOwned } = useOwnedSets();
  return (
    <>
      <RowsCard>
        {CARD_SETS.map(({ id, label, core }) => (
          <CheckRow
            key={id}
            label={t(label)}
            hint={t(core ? 'settings.coreBox' : 'settings.expansion', {
              count: offeredRoles([id], []).length,
            })}
            value={ownedSetIds.includes(id)}
            onChange={(has) => setOwned(id, has)}
          />
        ))}
      </RowsCard>
      <Notice text={refusal} />
    </>
  );
}
