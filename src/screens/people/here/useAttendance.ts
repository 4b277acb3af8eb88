import { useCallback, useMemo, useState } from 'react';
import { useLastingState } from '../../../components/kit';
import { peopleOf, toggled, type Directory, type Person } from '../../../engine/people';
import type { Circle } from '../../../services/storage/types';
import { useGroups } from '../../../stores/groups';
import { expectedTonight } from '../../../stores/nextGame';
import { useCircle, useGroupChoice } from '../GroupChips';

interface Attendance {
  groupId: string | null;
  /** The group that is playing, also during a look at everyone. */
  playing: { groupId: string | null; circle: Circle };
  /** The group with its guests, and then everyone else if all are asked for. Ticking a tile never moves it. */
  shown: Person[];
  here: Person[];
  ticked: ReadonlySet<string>;
  /** Another group brings its own people. A look at everyone, for a guest, keeps the ticks. */
  choose: (groupId: string | null) => void;
  toggle: (person: Person) => void;
  tick: (id: string) => void;
  untickAll: () => void;
}

export function useAttendance(directory: Directory, lastTable: readonly string[]): Attendance {
  const [tickedIds, setTickedIds] = useLastingState('ticked', () => expectedTonight(lastTable));
  const [everTickedIds, setEverTickedIds] = useState(tickedIds);
  const [firstIds, setFirstIds] = useState(tickedIds);
  const { groupId, circle, choose } = useGroupChoice(tickedIds);
  const [tickedFrom, setTickedFrom] = useState(groupId);

  const playing = { groupId: tickedFrom, circle: useCircle(tickedFrom) };
  const here = useMemo(() => peopleOf(directory, tickedIds), [directory, tickedIds]);
  const ticked = useMemo(() => new Set(here.map(({ id }) => id)), [here]);
  const leadingIds = circle ? everTickedIds : firstIds;
  const shown = useMemo(() => {
    const leading = new Set([...(playing.circle ?? []), ...peopleOf(directory, leadingIds)]);
    const { everyone } = directory;
    const rest = circle ? [] : everyone.filter((person) => !leading.has(person));
    return [...everyone.filter((person) => leading.has(person)), ...rest];
  }, [directory, circle, playing.circle, leadingIds]);

  const toggle = useCallback(
    (person: Person) => {
      setEverTickedIds((old) => (old.includes(person.id) ? old : [...old, person.id]));
      setTickedIds((old) => toggled(old, person));
    },
    [setTickedIds],
  );

  return {
    groupId,
    playing,
    shown,
    here,
    ticked,
    toggle,
    choose(next) {
      const members =
        next === tickedFrom ? undefined : useGroups.getState().groups.get(next ?? '')?.memberIds;
      choose(next);
      if (members) setTickedFrom(next);
      for (const set of [setTickedIds, setEverTickedIds, setFirstIds]) set(members ?? tickedIds);
    },
    tick(id) {
      for (const set of [setTickedIds, setEverTickedIds, setFirstIds]) set((old) => [...old, id]);
    },
    untickAll: () => setTickedIds([]),
  };
}
