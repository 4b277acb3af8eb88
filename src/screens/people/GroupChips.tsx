import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ChipStrip, Pill, useScreenfulFirst } from '../../components/kit';
import { groupOfTable, peopleOf } from '../../engine/people';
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

/** The circle that `useGroupChoice` would start on. */
export function firstCircle(personIds: readonly string[]): Circle {
  const { groups } = useGroups.getState();
  const { directory } = usePeople.getState();
  const group = groups.get(groupOfTable(groups, personIds, directory) ?? '');
  return group ? peopleOf(directory, group.memberIds) : null;
}

interface Props extends Omit<GroupChoice, 'circle'> {
  children?: ReactNode;
}

/** Of the shortest names. */
const CHIPS_ACROSS = 9;

export function GroupChips({ groupId, choose, children }: Props): ReactElement {
  const groups = [...useGroups((store) => store.groups)].sort(([, a], [, b]) =>
    alphabetically(a.name, b.name),
  );
  const choices = [...groups, [null, { name: t('people.everyone') }] as const];
  const shown = useScreenfulFirst(choices, CHIPS_ACROSS);
  return (
    <ChipStrip label={t('people.groups')}>
      {shown.map(([id, { name }]) => (
        <Pill key={id ?? ''} label={name} selected={id === groupId} onPress={() => choose(id)} />
      ))}
      {shown.length === choices.length && children}
    </ChipStrip>
  );
}
