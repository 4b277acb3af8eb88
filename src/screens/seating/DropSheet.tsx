import { useState, type ReactElement } from 'react';
import { Button, Pill, Row, Sheet, Text } from '../../components/kit';
import { countCards } from '../../engine/deck';
import { without } from '../../engine/lists';
import { seatName } from '../../engine/names';
import { EMPTY_SEAT, heldCards, type Seating } from '../../engine/seating';
import { cardName, t } from '../../services/words';
import { useSetUpCollection } from '../../stores/seating';
import { requestChange } from './questions';

interface Props {
  seating: Seating;
  seat: number;
  onClose: () => void;
}

/** A card leaves with its holder, so where the app doesn't know the card, the moderator can name it. */
export function DropSheet({ seating: { seats, roleIds }, seat, onClose }: Props): ReactElement {
  const { index } = useSetUpCollection();
  const [handedBack, setHandedBack] = useState<string>();
  const player = seats[seat] ?? EMPTY_SEAT;
  const known = player.roleId !== null;

  function drop(): void {
    onClose();
    void requestChange({ type: 'drop', seat, roleId: handedBack });
  }

  return (
    <Sheet
      title={t('seating.dropTitle', { name: seatName(player.name, seat) })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('seating.drop')} tone="danger" onPress={drop} />
          <Button label={t('common.cancel')} tone="quiet" onPress={onClose} />
        </>
      }
    >
      <Text>{t(known ? 'seating.dropHolder' : 'seating.dropUnknown')}</Text>
      {!known && (
        <Row wrap>
          {countCards(without(roleIds, heldCards(seats)), index).map(({ role }) => (
            <Pill
              key={role.id}
              label={cardName(role)}
              selected={role.id === handedBack}
              onPress={() => setHandedBack(role.id === handedBack ? undefined : role.id)}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
