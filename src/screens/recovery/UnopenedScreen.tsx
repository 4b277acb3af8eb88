import type { ReactElement } from 'react';
import { Button } from '../../components/kit';
import { services } from '../../services';
import { TroubleScreen } from './TroubleScreen';

const TROUBLES = {
  broken: {
    icon: 'database-alert',
    title: 'Your data won’t open',
    message: 'Nothing has been deleted. If the phone is low on storage, free some and try again.',
  },
  newer: {
    icon: 'update',
    title: 'Update Duskcaller',
    message: 'A newer version saved your decks and games. They are untouched, and will open once you update.',
  },
};

export function UnopenedScreen({ reason }: { reason: keyof typeof TROUBLES }): ReactElement {
  return (
    <TroubleScreen {...TROUBLES[reason]}>
      <Button label="Try again" onPress={() => services().restart()} />
    </TroubleScreen>
  );
}
