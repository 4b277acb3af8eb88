import { useCallback, type ReactElement } from 'react';
import { ask, Pill, Screen, SheetSlot, useSheetSwitch } from '../../components/kit';
import { RoleList } from '../../components/roles';
import type { Role } from '../../data/types';
import { inNameOrder, t } from '../../services/words';
import { useBox } from '../../stores/box';
import { useCollection } from '../../stores/collection';
import { BoxHeading, BoxRow } from './BoxRow';
import { OwnedCardsSheet } from './OwnedCardsSheet';

async function resetBox(): Promise<void> {
  const sure = await ask({
    title: t('roleScreens.resetTitle'),
    message: t('roleScreens.resetMessage'),
    confirmLabel: t('roleScreens.reset'),
    danger: true,
  });
  if (sure) useBox.getState().reset();
}

export function MyBoxScreen(): ReactElement {
  const collection = useCollection();
  const limited = Object.keys(collection.box).length > 0;
  const counter = useSheetSwitch<Role>();
  const renderRow = useCallback(
    (role: Role) => <BoxRow role={role} collection={collection} onCount={counter.open} />,
    [collection, counter],
  );
  return (
    <Screen
      title={t('roleScreens.myBox')}
      subtitle={t('roleScreens.myBoxHint')}
      back
      scroll={false}
      actions={limited && <Pill label={t('roleScreens.reset')} onPress={resetBox} />}
    >
      <RoleList roles={inNameOrder(collection.offered)} renderRow={renderRow} heading={<BoxHeading />} />
      <SheetSlot of={counter}>{(role) => <OwnedCardsSheet role={role} onClose={counter.close} />}</SheetSlot>
    </Screen>
  );
}
