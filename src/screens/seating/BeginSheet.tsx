import { useState, type ReactElement } from 'react';
import { Button, RowsCard, Sheet, SwitchRow, Text } from '../../components/kit';
import { t } from '../../services/words';
import { SpareCardNote } from './SpareCardNote';

interface Props {
  /** The saved deck that the set-up's cards have moved away from. */
  deckName: string | undefined;
  onBegin: (updateSavedDeck: boolean) => void;
  onClose: () => void;
}

export function BeginSheet({ deckName, onBegin, onClose }: Props): ReactElement {
  const [update, setUpdate] = useState(false);
  return (
    <Sheet
      title={t('seating.beforeBegin')}
      onClose={onClose}
      footer={<Button label={t('seating.begin')} onPress={() => onBegin(update)} />}
    >
      <SpareCardNote />
      {deckName !== undefined && (
        <>
          <Text>{t('seating.deckDiffers', { deckName })}</Text>
          <RowsCard>
            <SwitchRow
              label={t('seating.updateDeck')}
              hint={t('seating.updateDeckHint')}
              value={update}
              onChange={setUpdate}
            />
          </RowsCard>
        </>
      )}
    </Sheet>
  );
}
