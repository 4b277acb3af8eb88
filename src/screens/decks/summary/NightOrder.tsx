import { memo, useDeferredValue, type ReactElement } from 'react';
import { Pill, Row, Section } from '../../../components/kit';
import { showRole } from '../../../components/roles';
import { roleOf } from '../../../data/catalog';
import { nightOrder } from '../../../engine';
import { rolesOf } from '../../../engine/deck';
import { counted } from '../../../engine/wording';
import { useRoleIndex } from '../../../stores/customRoles';
import { teamColors } from '../../../theme';

interface Props {
  roleIds: readonly string[];
}

/** It sits under the cards, so it is drawn after them. */
export function NightOrder({ roleIds }: Props): ReactElement {
  return <Calls roleIds={useDeferredValue(roleIds, [])} />;
}

const Calls = memo(function Calls({ roleIds }: Props): ReactElement | null {
  const index = useRoleIndex();
  const calls = nightOrder(rolesOf(roleIds, index));
  if (calls.length === 0) return null;
  const later = calls.filter((call) => !call.firstNightOnly).length;
  const nights = later === calls.length ? 'a night' : `on night 1, ${later} after that`;
  return (
    <Section title="Night order" hint={`${counted(calls.length, 'call')} ${nights}`}>
      <Row wrap gap={6}>
        {calls.map(({ roleId, title, firstNightOnly }, place) => {
          const role = roleOf(index, roleId);
          const label = `${place + 1}. ${title}${firstNightOnly ? ' (night 1)' : ''}`;
          return (
            <Pill
              key={label}
              label={label}
              icon={role.icon}
              iconColor={teamColors[role.team]}
              onPress={() => showRole(role)}
            />
          );
        })}
      </Row>
    </Section>
  );
});
