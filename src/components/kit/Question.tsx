import type { ReactElement } from 'react';
import { create } from 'zustand';
import { t } from '../../services/words';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** The verb: "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** True when the user confirms. Closing the question, or asking another, answers no. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useQuestion.setState({ open: null });
      resolve(confirmed);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}

function Answers({
  confirmLabel,
  cancelLabel = t('common.cancel'),
  danger,
  answer,
}: OpenQuestion): ReactElement {
  return (
    <>
      <Button label={confirmLabel} tone={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button label={cancelLabel} tone="quiet" onPress={() => answer(false)} />
    </>
  );
}

export function QuestionHost(): ReactElement | null {
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet
      key={open.title}
      title={open.title}
      onClose={() => open.answer(false)}
      footer={<Answers {...open} />}
    >
      {open.message ? <Text>{open.message}</Text> : null}
    </Sheet>
  );
}
