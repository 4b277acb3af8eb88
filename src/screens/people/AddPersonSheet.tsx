import type { ReactElement } from 'react';
import { ask, TextSheet } from '../../components/kit';
import { cleanText } from '../../engine/names';
import { freeName, unusableName } from '../../engine/people';
import { t, words } from '../../services/words';
import { addPerson, knownAs, usePeople } from '../../stores/people';

interface Props {
  initial: string;
  /** Hears of the new person, or of the one whom the moderator turned out to mean. */
  onAdded?: (id: string) => void;
  onClose: () => void;
}

async function personMeant(name: string): Promise<string> {
  const known = knownAs(name);
  if (!known) return addPerson(name);
  const other = freeName(name, usePeople.getState().directory.byNameKey);
  const isNamesake = await ask({
    title: t('people.namesakeTitle', { name }),
    message: t('people.namesakeDetail', { name: known.name, other }),
    confirmLabel: t('people.addNamesake', { name: other }),
    cancelLabel: t('people.samePerson'),
  });
  return isNamesake ? addPerson(name) : known.id;
}

export function AddPersonSheet({ initial, onAdded, onClose }: Props): ReactElement {
  function save(typed: string): string | null {
    const problem = unusableName(typed);
    if (!problem) void personMeant(cleanText(typed)).then(onAdded);
    return problem && words(problem);
  }

  return (
    <TextSheet
      title={t('people.add')}
      label={t('people.name')}
      initial={initial}
      onSave={save}
      onClose={onClose}
    />
  );
}
