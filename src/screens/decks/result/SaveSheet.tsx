import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '../../../components/kit';
import { deckBalance, deckNameProblem } from '../../../engine/deck';
import { cleanText } from '../../../engine/names';
import { useBuilder } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';

interface Props {
  onClose: () => void;
}

export function SaveSheet({ onClose }: Props): ReactElement {
  return (
    <Sheet title="Name this deck" onClose={onClose}>
      <NameForm onClose={onClose} />
    </Sheet>
  );
}

function NameForm({ onClose }: Props): ReactElement {
  const { draft, save } = useBuilder();
  const index = useRoleIndex();
  const [name, setName] = useState(draft.name);
  const [tried, setTried] = useState(false);
  const problem = deckNameProblem(name);

  function submit(): void {
    setTried(true);
    if (problem) return;
    save(cleanText(name), deckBalance(draft.roleIds, index));
    onClose();
  }

  return (
    <>
      <TextField
        label="Deck name"
        value={name}
        error={tried || cleanText(name) !== '' ? problem : null}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Button label="Save" onPress={submit} />
    </>
  );
}
