import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ask, Pill, Screen } from '../../components/kit';
import { RoleList } from '../../components/roles';
import type { Role } from '../../data/types';
import { offeredRoles } from '../../engine/catalog';
import { useBox } from '../../stores/box';
import { useCustomRoles } from '../../stores/customRoles';
import { useSettings } from '../../stores/settings';
import { BoxHeading, BoxRow } from './BoxRow';
import { OwnedCardsSheet } from './OwnedCardsSheet';

async function resetBox(): Promise<void> {
  const sure = await ask({
    title: 'Reset your box?',
    message: 'Every role can be suggested again, and your card counts are cleared.',
    confirmLabel: 'Reset',
    danger: true,
  });
  if (sure) useBox.getState().reset();
}

export function MyBoxScreen(): ReactElement {
  const ownedSetIds = useSettings((settings) => settings.ownedSetIds);
  const customRoles = useCustomRoles((store) => store.roles);
  const limited = useBox((store) => Object.keys(store.box).length > 0);
  const [counting, setCounting] = useState<Role | null>(null);
  const roles = useMemo(() => offeredRoles(ownedSetIds, customRoles), [ownedSetIds, customRoles]);
  const renderRow = useCallback((role: Role) => <BoxRow role={role} onCount={setCounting} />, []);
  return (
    <Screen
      title="My box"
      subtitle="What decks are built from"
      back
      scroll={false}
      actions={limited && <Pill label="Reset" onPress={resetBox} />}
    >
      <RoleList roles={roles} renderRow={renderRow} heading={<BoxHeading />} />
      {counting && <OwnedCardsSheet role={counting} onClose={() => setCounting(null)} />}
    </Screen>
  );
}
