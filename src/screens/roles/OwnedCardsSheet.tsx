import { useState, type ReactElement } from 'react';
import { RoleCard } from '../../components/cards';
import { Button, Row, Sheet, Stepper } from '../../components/kit';
import type { Role } from '../../data/types';
import { MOST_OWNED } from '../../engine/deck';
import { cardName, t } from '../../services/words';
import { useBox } from '../../stores/box';

/** Where counting starts for a card that a deck can hold many of. */
const A_HANDFUL = 6;

interface Props {
  role: Role;
  onClose: () => void;
}

export function OwnedCardsSheet({ role, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={cardName(role)}
      subtitle={t('roleScreens.howManyOwned')}
      leading={<RoleCard role={role} width={44} />}
      onClose={onClose}
    >
      <CardCounter role={role} onClose={onClose} />
    </Sheet>
  );
}

function CardCounter({ role, onClose }: Props): ReactElement {
  const { box, update } = useBox();
  const [count, setCount] = useState(box[role.id]?.owned ?? Math.min(role.maxCopies, A_HANDFUL));
  const [problem, setProblem] = useState<string | null>(null);

  function keep(owned: number | null): void {
    update(role.id, { owned });
    onClose();
  }

  return (
    <>
      <Stepper
        label={t('roleScreens.cardsOwned')}
        value={count}
        min={0}
        max={MOST_OWNED}
        onChange={setCount}
        onProblem={setProblem}
      />
      <Row>
        {role.maxCopies > 1 && (
          <Button label={t('roleScreens.noLimit')} tone="quiet" flex={1} onPress={() => keep(null)} />
        )}
        <Button label={t('common.save')} flex={1} disabled={problem !== null} onPress={() => keep(count)} />
      </Row>
    </>
  );
}
