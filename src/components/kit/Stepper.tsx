import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { fonts, space } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Notice } from './Notice';
import { RowLabel } from './Rows';
import { TextField } from './TextField';
import { parseWholeNumber } from './wholeNumber';

interface Props {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Hears only values in range. */
  onChange: (value: number) => void;
  /** Hears the message while the typed text is unusable, and null once it is good again. */
  onProblem?: (problem: string | null) => void;
  error?: string | null;
  format?: (value: number) => string;
  parse?: (text: string) => number | null;
  keyboardType?: KeyboardTypeOptions;
}

interface Typing {
  text: string;
  /** The value that goes with the text; any other came from outside, and replaces it. */
  value: number;
  before: number;
}

export function Stepper(props: Props): ReactElement {
  const { label, value, min, max, step = 1, format = String, parse = parseWholeNumber } = props;
  const [lastTyping, setTyping] = useState<Typing | null>(null);
  const typing = lastTyping?.value === value ? lastTyping : null;
  const rangeMessage = `${label} must be from ${format(min)} to ${format(max)}.`;

  function read(text: string): number | null {
    const number = parse(text);
    return number !== null && number >= min && number <= max ? number : null;
  }

  function type(text: string): void {
    const before = typing?.before ?? value;
    const typed = read(text);
    // "99" passes through "9" on its way out of range, and must not leave 9 behind.
    const next = typed ?? before;
    setTyping({ text, value: next, before });
    if (next !== value) props.onChange(next);
    props.onProblem?.(typed === null ? rangeMessage : null);
  }

  function nudge(direction: 1 | -1): void {
    const wholeSteps = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
    setTyping(null);
    props.onChange(Math.min(max, Math.max(min, (wholeSteps + direction) * step)));
    props.onProblem?.(null);
  }

  const problem = typing && read(typing.text) === null ? rangeMessage : null;
  return (
    <View style={styles.stepper}>
      <Row wrap>
        <RowLabel label={label} hint={props.hint} style={styles.label} />
        <Row gap={space.xs}>
          <IconButton
            repeats
            icon="minus"
            label={`Decrease ${label}`}
            disabled={value <= min}
            onPress={() => nudge(-1)}
          />
          <TextField
            label={label}
            hideLabel
            invalid={!!(problem ?? props.error)}
            value={typing?.text ?? format(value)}
            onChangeText={type}
            onBlur={() => problem === null && setTyping(null)}
            keyboardType={props.keyboardType ?? (min < 0 ? 'numbers-and-punctuation' : 'number-pad')}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            style={styles.field}
            inputStyle={styles.number}
          />
          <IconButton
            repeats
            icon="plus"
            label={`Increase ${label}`}
            disabled={value >= max}
            onPress={() => nudge(1)}
          />
        </Row>
      </Row>
      <Notice text={problem ?? props.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 6, paddingVertical: space.sm },
  label: { flexGrow: 1, flexBasis: 80 * PixelRatio.getFontScale() },
  field: { width: 72 },
  number: { paddingHorizontal: 0, textAlign: 'center', fontFamily: fonts.display, fontSize: 21 },
});
