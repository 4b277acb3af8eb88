import type { ReactElement } from 'react';
import { Pill, Row } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import type { Objection } from '../../../engine/scan/verdict';
import { useRoleIndex } from '../../../stores/customRoles';
import { useScan } from '../../../stores/scan';
import { Alert, OVERSIZED_CODE, type AlertWords } from '../camera/Alert';

/** None of these names a role: the players can see the phone. */
function wordsFor(objection: Objection): AlertWords {
  switch (objection.kind) {
    case 'unknown':
      return {
        icon: 'help-rhombus',
        title: 'Card not recognised',
        detail: objection.webAddress
          ? 'This code is a web address, and was not opened. If it is on a card, pick its role.'
          : 'The publisher’s codes are not public. Pick its role once, and it is remembered.',
      };
    case 'duplicate':
      return {
        icon: 'cards',
        title: 'Card already scanned',
        detail: objection.copiesLeft
          ? 'Copies of a card may share one code.'
          : 'Show the next player’s card.',
      };
    case 'outside':
      return {
        icon: 'alert',
        title: 'This card is not in the deck',
        detail: 'Accept it, and it replaces a card that was not dealt.',
      };
    case 'tooMany':
      return {
        icon: 'alert',
        title: 'One too many of this role',
        detail: 'A game cannot hold another. If the card was taught wrong, pick its role.',
      };
    case 'crowded':
      return { icon: 'cards', title: 'One card at a time', detail: 'Move closer to this player’s card.' };
    case 'oversized':
      return OVERSIZED_CODE;
  }
}

export function ObjectionAlert({ objection }: { objection: Objection }): ReactElement {
  const aboutRole = objection.kind === 'outside' || objection.kind === 'tooMany';
  return <Alert {...wordsFor(objection)}>{aboutRole && <WhichRole roleId={objection.card.roleId} />}</Alert>;
}

function WhichRole({ roleId }: { roleId: string }): ReactElement {
  const role = roleOf(useRoleIndex(), roleId);
  const { showing, show } = useScan();
  const shown = showing === 'card';
  return (
    <Row>
      <Pill
        icon={shown ? role.icon : 'eye'}
        label={shown ? role.name : 'Which role?'}
        onPress={() => show(shown ? null : 'card')}
      />
    </Row>
  );
}
