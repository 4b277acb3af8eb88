import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../services/words';
import { Button } from './Button';
import { Preloaded } from './Preload';
import { ask } from './Question';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface FormProps {
  label: string;
  initial: string;
  multiline?: boolean;
  /** Returns why the text is refused, or null once it is saved. */
  onSave: (text: string) => string | null;
  onClose: () => void;
}

export function askToDiscard(): Promise<boolean> {
  return ask({
    title: t('kit.discardTyped'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('kit.keepTyping'),
    danger: true,
  });
}

/** Asks for one piece of text, and asks again before dropping any. */
export function TextSheet({ title, ...form }: FormProps & { title: string }): ReactElement {
  const typed = useRef(form.initial);

  async function close(): Promise<void> {
    if (typed.current.trim() === form.initial || (await askToDiscard())) form.onClose();
  }

  return (
    <Sheet title={title} onClose={close}>
      <Form {...form} onType={(text) => (typed.current = text)} />
    </Sheet>
  );
}

function Form(props: FormProps & { onType: (text: string) => void }): ReactElement {
  const [text, setText] = useState(props.initial);
  const [error, setError] = useState<string | null>(null);
  const field = useRef<TextInput>(null);
  const preloaded = use(Preloaded);
  // iOS selects the text for a call of `focus`, and not for `autoFocus`.
  useEffect(() => (preloaded ? undefined : field.current?.focus()), [preloaded]);

  function type(typed: string): void {
    setText(typed);
    setError(null);
    props.onType(typed);
  }

  function save(): void {
    const refusal = props.onSave(text);
    if (refusal) setError(refusal);
    else props.onClose();
  }

  return (
    <>
      <TextField
        ref={field}
        selectTextOnFocus={!props.multiline}
        multiline={props.multiline}
        label={props.label}
        value={text}
        error={error}
        onChangeText={type}
        onSubmitEditing={save}
        submitBehavior="submit"
      />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}
