import { useRef, useState, type ReactElement } from 'react';
import { ask, Button, Sheet, TextField } from '../../../components/kit';
import type { Correction } from '../../../engine';
import type { TileView } from '../../../engine/view/types';
import { closeSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

interface FormProps {
  label: string;
  initial: string;
  multiline?: boolean;
  commandFor: (text: string) => Correction;
}

function TextForm({
  label,
  initial,
  multiline,
  commandFor,
  onType,
}: FormProps & { onType: (text: string) => void }): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);

  function type(typed: string): void {
    setText(typed);
    setError(null);
    onType(typed);
  }

  function save(): void {
    const refusal = useLiveGame.getState().send(commandFor(text));
    if (refusal) setError(refusal);
    else closeSheet();
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus={!multiline}
        multiline={multiline}
        label={label}
        value={text}
        error={error}
        onChangeText={type}
        onSubmitEditing={save}
        submitBehavior="submit"
      />
      <Button label="Save" onPress={save} />
    </>
  );
}

function TextSheet({ title, ...form }: FormProps & { title: string }): ReactElement {
  const typed = useRef(form.initial);

  async function close(): Promise<void> {
    const question = {
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep typing',
      danger: true,
    };
    if (typed.current.trim() === form.initial || (await ask(question))) closeSheet();
  }

  return (
    <Sheet title={title} onClose={close}>
      <TextForm {...form} onType={(text) => (typed.current = text)} />
    </Sheet>
  );
}

export function RenameSheet({ tile: { seat, name } }: { tile: TileView }): ReactElement {
  return (
    <TextSheet
      title={`Rename ${name}`}
      label="Name"
      initial={name}
      commandFor={(text) => ({ type: 'rename', seat, name: text })}
    />
  );
}

export function NoteSheet({ tile }: { tile: TileView | undefined }): ReactElement {
  return (
    <TextSheet
      multiline
      title={tile ? `A note on ${tile.name}` : 'Add a note'}
      label="Note"
      initial=""
      commandFor={(text) => ({ type: 'note', seat: tile?.seat ?? null, text })}
    />
  );
}
