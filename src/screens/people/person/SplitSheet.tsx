import { useCallback, useState, type ReactElement } from 'react';
import { Button, CheckRow, Divider, List, Sheet, toast } from '../../../components/kit';
import { groupedBy } from '../../../engine/lists';
import { freeName, type Person } from '../../../engine/people';
import { dateFormats, eveningOf } from '../../../services/dates';
import type { Figures } from '../../../services/storage/types';
import { t } from '../../../services/words';
import { usePeople } from '../../../stores/people';
import { splitPerson } from '../../../stores/personEdits';
import { useFigures } from '../useFigures';

/** The ids of a person's games, by the ISO time at which their evening began. Newest first. */
type Evenings = ReadonlyMap<string, string[]>;

async function eveningsOf(person: Person, figures: Figures): Promise<Evenings> {
  const evenings = groupedBy(await figures.seatsOf(person), ({ startedAt }) => eveningOf(startedAt));
  return new Map(evenings.map((seats) => [eveningOf(seats[0].startedAt), seats.map(({ gameId }) => gameId)]));
}

/** A typed name is taken for the person who has it. This gives a namesake their own games back. */
export function SplitSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactElement {
  const evenings = useFigures(useCallback((figures: Figures) => eveningsOf(person, figures), [person]));
  const nameNow = usePeople(({ directory }) => freeName(person.name, directory.byNameKey));
  const [ticked, setTicked] = useState<string[]>([]);
  const [nameGiven, giveName] = useState<string | null>(null);
  const splitting = nameGiven !== null;
  const name = nameGiven ?? nameNow;

  async function split(): Promise<void> {
    giveName(name);
    const gameIds = ticked.flatMap((evening) => evenings?.get(evening) ?? []);
    const count = await splitPerson(person, gameIds);
    onClose();
    if (count > 0) toast.success(t('people.splitDone', { count, name }));
    if (count < gameIds.length) toast.warning(t('people.damagedGamesDetail'));
  }

  return (
    <Sheet
      fill
      title={t('people.split')}
      subtitle={t('people.splitWhen', { name: person.name })}
      // The sheet stays while games are being rewritten, so that none is played or deleted meanwhile.
      onClose={() => (splitting ? undefined : onClose())}
      footer={
        <Button
          label={t('people.splitOff', { name })}
          disabled={splitting || ticked.length === 0}
          onPress={split}
        />
      }
    >
      <List
        data={[...(evenings ?? [])]}
        estimatedItemSize={55}
        keyExtractor={([evening]) => evening}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: [evening, gameIds] }) => (
          <CheckRow
            label={dateFormats().evening.format(new Date(evening))}
            hint={t('people.gameCount', { count: gameIds.length })}
            value={ticked.includes(evening)}
            onChange={(on) =>
              setTicked((old) => (on ? [...old, evening] : old.filter((it) => it !== evening)))
            }
          />
        )}
      />
    </Sheet>
  );
}
