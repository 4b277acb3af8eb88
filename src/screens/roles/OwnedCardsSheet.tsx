import { useState, type ReactElement } from 'react';
import { Button, Row, Sheet, Stepper } from '../../components/kit';
import { RoleMedal } from '../../components/roles';
import type { Role } from '../../data/types';
import { useBox } from '../../stores/box';

const MOST_OWNED = 99;
/** Where counting starts for a card that a deck can hold many of. */
const A_HANDFUL = 6;

interface Props {
  role: Role;
  onClose: () => void;
}

export function OwnedCardsSheet({ role, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={role.name}
      subtitle="How many cards are in your box?"
      leading={<RoleMedal role={role} />}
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
        label="Cards owned"
        value={count}
        min={0}
        max={MOST_OWNED}
        onChange={setCount}
        onProblem={setProblem}
      />
      <Row>
        {role.maxCopies > 1 && <Button label="No limit" tone="quiet" flex={1} onPress={() => keep(null)} />}
        <Button label="Save" flex={1} disabled={problem !== null} onPress={() => keep(count)} />
      </Row>
    </>
  );
}
