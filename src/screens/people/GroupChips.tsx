import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Chip, ChipStrip, useLatestHandler, useScreenfulFirst } from '../../components/kit';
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

export function useCircle(groupId: string | null): Circle {
  const group = useGroups((store) => store.groups.get(groupId ?? ''));
  const directory = usePeople((people) => people.directory);
  return useMemo(() => (group ? peopleOf(directory, group.memberIds) : null), [group, directory]);
}

/** It starts on the group that most of these people are in. */
export function useGroupChoice(personIds: readonly string[]): GroupChoice {
  const groups = useGroups((store) => store.groups);
  const directory = usePeople((people) => people.directory);
  const [groupId, choose] = useState(() => groupOfTable(groups, personIds, directory));
  const circle = useCircle(groupId);
  return { groupId: circle && groupId, circle, choose };
}

interface Props extends Omit<GroupChoice, 'circle'> {
  children?: ReactNode;
}

/** Of the shortest names. */
const CHIPS_ACROSS = 9;

export function GroupChips({ groupId, choose, children }: Props): ReactElement {
  const onChoose = useLatestHandler(choose);
  const groups = [...useGroups((store) => store.groups)].sort(([, a], [, b]) =>
    alphabetically(a.name, b.name),
  );
  const choices = [...groups, [null, { name: t('people.everyone') }] as const];
  const shown = useScreenfulFirst(choices, CHIPS_ACROSS);
  return (
    <ChipStrip label={t('people.groups')}>
      {shown.map(([id, { name }]) => (
        <Chip key={id ?? ''} label={name} value={id} onPick={onChoose} selected={id === groupId} />
      ))}
      {shown.length === choices.length && children}
    </ChipStrip>
  );
}
