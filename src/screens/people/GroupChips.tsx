import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ChipStrip, Pill, useLatestHandler, useScreenfulFirst } from '../../components/kit';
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

function circleOf(groupId: string | null): Circle {
  const group = useGroups.getState().groups.get(groupId ?? '');
  return group ? peopleOf(usePeople.getState().directory, group.memberIds) : null;
}

/** The circle that `useGroupChoice` would start on. */
export function firstCircle(personIds: readonly string[]): Circle {
  return circleOf(groupOfTable(useGroups.getState().groups, personIds, usePeople.getState().directory));
}

interface ChipProps extends Record<'onTouch' | 'onChoose', GroupChoice['choose']> {
  id: string | null;
  name: string;
  chosen: boolean;
}

const Chip = memo(function Chip({ id, name, chosen, onTouch, onChoose }: ChipProps): ReactElement {
  return (
    <Pill label={name} selected={chosen} onTouchStart={() => onTouch(id)} onPress={() => onChoose(id)} />
  );
});

interface Props extends Omit<GroupChoice, 'circle'> {
  /** Starts the circle's queries, while the thumb is down. */
  prepare: (circle: Circle) => void;
  children?: ReactNode;
}

/** Of the shortest names. */
const CHIPS_ACROSS = 9;

export function GroupChips({ groupId, choose, prepare, children }: Props): ReactElement {
  const onTouch = useLatestHandler((id: string | null) => prepare(circleOf(id)));
  const onChoose = useLatestHandler(choose);
  const groups = [...useGroups((store) => store.groups)].sort(([, a], [, b]) =>
    alphabetically(a.name, b.name),
  );
  const choices = [...groups, [null, { name: t('people.everyone') }] as const];
  const shown = useScreenfulFirst(choices, CHIPS_ACROSS);
  return (
    <ChipStrip label={t('people.groups')}>
      {shown.map(([id, { name }]) => (
        <Chip key={id ?? ''} chosen={id === groupId} {...{ id, name, onTouch, onChoose }} />
      ))}
      {shown.length === choices.length && children}
    </ChipStrip>
  );
}
