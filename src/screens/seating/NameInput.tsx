import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, toast } from '../../components/kit';
import { readEntry, type NameList } from '../../engine/seating';
import { words } from '../../services/words';
import { TOUCH } from '../../theme';
import { NameListSheet } from './NameListSheet';

interface Props extends ComponentProps<typeof TextField> {
  /** Where a pasted list starts to fill the table. */
  seat: number;
  value: string;
  onChangeText: (name: string) => void;
  /** Called once a pasted list has been seated. */
  onSeated?: () => void;
}

/** A field for one player's name. A list that is pasted into it opens a preview instead. */
export function NameInput({ seat, onChangeText, onSeated, inputStyle, ...field }: Props): ReactElement {
  const [list, setList] = useState<NameList | null>(null);

  function take(text: string): void {
    const entry = readEntry(field.value, text);
    if ('name' in entry) onChangeText(entry.name);
    else if ('list' in entry) setList(entry.list);
    else toast.warning(words(entry.refusal));
  }

  return (
    <>
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        // A single-line field would lose a pasted list's line breaks. Phones read `submitBehavior`,
        // and browsers `blurOnSubmit`, to let Return submit all the same.
        multiline
        submitBehavior={field.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
        blurOnSubmit
        takesList
        {...field}
        onChangeText={take}
        inputStyle={[styles.input, inputStyle]}
      />
      {list && <NameListSheet list={list} from={seat} onSeated={onSeated} onClose={() => setList(null)} />}
    </>
  );
}

/** Makes a browser's field as tall as its text, as a phone's is. */
const GROWS = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  input: {
    ...GROWS,
    minHeight: TOUCH,
    maxHeight: 3 * TOUCH,
    paddingHorizontal: 10,
    paddingTop: 11,
    paddingBottom: 11,
  },
});
