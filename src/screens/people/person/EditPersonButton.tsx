import { useState, type ReactElement } from 'react';
import {
  ask,
  Button,
  CheckRow,
  LinkRow,
  Pill,
  Preload,
  RowsCard,
  Sheet,
  Text,
  TextSheet,
  toast,
} from '../../../components/kit';
import type { Person } from '../../../engine/people';
import { t, words } from '../../../services/words';
import { usePeople } from '../../../stores/people';
import {
  erasePerson,
  forgetPerson,
  mergePeople,
  mergeProblem,
  renamePerson,
} from '../../../stores/personEdits';
import { colors } from '../../../theme';
import { PeopleGrid } from '../PeopleGrid';
import { SplitSheet } from './SplitSheet';

interface Props {
  person: Person;
  onClose: () => void;
}

function RenameSheet({ person, onClose }: Props): ReactElement {
  function save(typed: string): string | null {
    const problem = renamePerson(person, typed);
    return problem && words(problem);
  }

  return (
    <TextSheet
      title={t('people.rename')}
      label={t('people.name')}
      initial={person.name}
      onSave={save}
      onClose={onClose}
    />
  );
}

function MergeSheet({ person, onClose }: Props): ReactElement {
  const everyone = usePeople((people) => people.directory.everyone);

  async function mergeInto(kept: Person): Promise<void> {
    const problem = await mergeProblem(person, kept);
    if (problem) return toast.warning(t('people.cannotMerge'), words(problem));
    const sure = await ask({
      title: t('people.mergeTitle', { merged: person.name, kept: kept.name }),
      message: t('people.mergeDetail', { kept: kept.name }),
      confirmLabel: t('people.merge'),
    });
    if (!sure) return;
    onClose();
    mergePeople(kept, person);
  }

  return (
    <Sheet
      fill
      title={t('people.merge')}
      subtitle={t('people.mergeWith', { name: person.name })}
      onClose={onClose}
    >
      <PeopleGrid people={everyone.filter(({ id }) => id !== person.id)} onPress={mergeInto} />
    </Sheet>
  );
}

function ForgetSheet({ person, onClose }: Props): ReactElement {
  const [everywhere, setEverywhere] = useState(false);
  const [erasing, setErasing] = useState(false);
  const { name } = person;

  async function forget(): Promise<void> {
    if (!everywhere) return forgetPerson(person);
    setErasing(true);
    const count = await erasePerson(person);
    setErasing(false);
    if (count) toast.warning(t('people.damagedGames', { count }), t('people.damagedGamesDetail'));
  }

  // The sheet stays while games are being rewritten, so that none is played or deleted meanwhile.
  const close = (): void => (erasing ? undefined : onClose());
  return (
    <Sheet
      title={t('people.forgetTitle', { name })}
      onClose={close}
      footer={
        <>
          <Button
            tone="danger"
            label={t(erasing ? 'people.erasing' : 'people.forget')}
            disabled={erasing}
            onPress={forget}
          />
          <Button tone="quiet" label={t('common.cancel')} disabled={erasing} onPress={close} />
        </>
      }
    >
      <Text>{t('people.forgetDetail', { name })}</Text>
      <RowsCard>
        <CheckRow label={t('people.erase')} value={everywhere} disabled={erasing} onChange={setEverywhere} />
      </RowsCard>
      <Text>{t(everywhere ? 'people.whatGoes' : 'people.whatStays')}</Text>
    </Sheet>
  );
}

const EDITS = { rename: RenameSheet, merge: MergeSheet, split: SplitSheet, forget: ForgetSheet };

type Edit = keyof typeof EDITS;

interface EditProps extends Props {
  anyGames: boolean;
}

function ChoicesSheet({
  person,
  anyGames,
  onChoose,
  onClose,
}: EditProps & { onChoose: (edit: Edit) => void }): ReactElement {
  const anyoneElse = usePeople((people) => people.directory.everyone.length > 1);
  return (
    <Sheet title={person.name} onClose={onClose}>
      <RowsCard>
        <LinkRow icon="pencil" label={t('people.rename')} onPress={() => onChoose('rename')} />
        {anyoneElse && (
          <LinkRow
            icon="merge"
            label={t('people.merge')}
            hint={t('people.mergeHint')}
            onPress={() => onChoose('merge')}
          />
        )}
        {anyGames && (
          <LinkRow
            icon="call-split"
            label={t('people.split')}
            hint={t('people.splitHint')}
            onPress={() => onChoose('split')}
          />
        )}
        <LinkRow
          icon="account-remove"
          color={colors.red}
          label={t('people.forget')}
          onPress={() => onChoose('forget')}
        />
      </RowsCard>
    </Sheet>
  );
}

export function EditPersonButton({ anyGames, person }: Omit<EditProps, 'onClose'>): ReactElement {
  // Undefined until the first tap, since most who look at a person edit nothing.
  const [sheet, setSheet] = useState<Edit | 'choices' | null>();
  const onClose = (): void => setSheet(null);
  return (
    <>
      <Pill label={t('people.edit')} onPress={() => setSheet('choices')} />
      <Preload open={sheet === 'choices'}>
        <ChoicesSheet {...{ person, anyGames, onClose }} onChoose={setSheet} />
      </Preload>
      {sheet !== undefined &&
        Object.entries(EDITS).map(([edit, Chosen]) => (
          <Preload key={edit} open={sheet === edit}>
            <Chosen key={person.name} person={person} onClose={onClose} />
          </Preload>
        ))}
    </>
  );
}
