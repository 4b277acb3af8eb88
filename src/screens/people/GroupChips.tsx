import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ChipStrip } from '../../components/chips/ChipStrip';
import { Pill } from '../../components/kit';
import { groupOfTable, peopleOf } from '../../engine/people/directory';
import type { Circle } from '../../services/storage/types';
import { alphabetically, t } from '../../services/words';
import { useGroups } from '../../stores/groups';
import { usePeople } from '../../stores/people';

interface GroupChoice {
  /** Null for everyone. */
  groupId: string | null;
  circle: Circle;
  choose: (groupId: string | null) => void;
}

/** It starts on the group that most of these people are in. */
export function useGroupChoice(personIds: readonly string[]): GroupChoice {
  const groups = useGroups((store) => store.groups);
  const directory = usePeople((people) => people.directory);
  const [groupId, choose] = useState(() => groupOfTable(groups, personIds, directory));
  const group = groups.get(groupId ?? '');
  const circle = useMemo(() => (group ? peopleOf(directory, group.memberIds) : null), [group, directory]);
  return { groupId: group ? groupId : null, circle, choose };
}

interface Props extends Omit<GroupChoice, 'circle'> {
  children?: ReactNode;
}

export function GroupChips({ groupId, choose, children }: Props): ReactElement {
  const groups = [...useGroups((store) => store.groups)].sort(([, a], [, b]) =>
    alphabetically(a.name, b.name),
  );
  return (
    <ChipStrip label={t('people.groups')}>
      {groups.map(([id, { name }]) => (
        <Pill key={id} label={name} selected={id === groupId} onPress={() => choose(id)} />
      ))}
      <Pill label={t('people.everyone')} selected={groupId === null} onPress={() => choose(null)} />
      {children}
    </ChipStrip>
  );
}
