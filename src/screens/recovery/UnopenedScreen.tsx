import type { ReactElement } from 'react';
import { Button } from '../../components/kit';
import { services } from '../../services';
import { t } from '../../services/words';
import { TroubleScreen } from './TroubleScreen';

const ICONS = { broken: 'database-alert', newer: 'update' };

export function UnopenedScreen({ reason }: { reason: keyof typeof ICONS }): ReactElement {
  return (
    <TroubleScreen icon={ICONS[reason]} title={t(`storage.${reason}`)} message={t(`storage.${reason}Detail`)}>
      <Button label={t('storage.tryAgain')} onPress={() => services().restart()} />
    </TroubleScreen>
  );
}
