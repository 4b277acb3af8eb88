import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { t } from '../../services/words';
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
  tooLong?: boolean;
}

/** iOS's `numeric` has no minus, and Android takes `numbers-and-punctuation` for the letter keyboard. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function Stepper(props: Props): ReactElement {
  const { label, value, min, max, step = 1, format = String, parse = parseWholeNumber } = props;
  const [lastTyping, setTyping] = useState<Typing | null>(null);
  const typing = lastTyping?.value === value ? lastTyping : null;
  const shown = typing ?? untyped(value);
  const unusable = typing !== null && read(typing.text) === null;
  const problem = unusable ? t('kit.outOfRange', { label, min: format(min), max: format(max) }) : null;

  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setTyping(typing);
  }

  const report = useEffectEvent((found: string | null) => props.onProblem?.(found));
  useLayoutEffect(() => void report(problem), [problem]);

  // A busy phone hears several taps before it draws any.
  const counted = useRef(value);
  useLayoutEffect(() => void (counted.current = value));

  function untyped(number: number): Typing {
    return { text: format(number), value: number, before: number };
  }

  function read(text: string): number | null {
    const number = parse(text);
    return number !== null && number >= min && number <= max ? number : null;
  }

  function type(text: string): void {
    const { before } = shown;
    // "99" passes through "9" on its way out of range, and must not leave 9 behind.
    const next = read(text) ?? before;
    setTyping({ text, value: next, before });
    if (next !== value) props.onChange(next);
  }

  function nudge(direction: 1 | -1): void {
    const wholeSteps = (direction > 0 ? Math.floor : Math.ceil)(counted.current / step);
    counted.current = Math.min(max, Math.max(min, (wholeSteps + direction) * step));
    setTyping(untyped(counted.current));
    props.onChange(counted.current);
  }

  return (
    <View style={styles.stepper}>
      <Row wrap>
        <RowLabel
          label={label}
          hint={props.hint}
          style={{ flexGrow: 1, flexBasis: 80 * PixelRatio.getFontScale(), minWidth: 0 }}
        />
        <Row gap={space.xs}>
          <IconButton
            repeats
            icon="minus"
            label={t('kit.decrease', { label })}
            disabled={value <= min}
            onPress={() => nudge(-1)}
          />
          <TextField
            label={label}
            hideLabel
            invalid={!!(problem ?? props.error)}
            value={shown.text}
            onTooLong={() => setTyping({ ...shown, tooLong: true })}
            onChangeText={type}
            onBlur={() => problem === null && setTyping(null)}
            keyboardType={props.keyboardType ?? (min < 0 ? SIGNED_KEYPAD : 'numeric')}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            style={styles.field}
            inputStyle={styles.number}
          />
          <IconButton
            repeats
            icon="plus"
            label={t('kit.increase', { label })}
            disabled={value >= max}
            onPress={() => nudge(1)}
          />
        </Row>
      </Row>
      <Notice text={problem ?? (shown.tooLong ? t('kit.tooLong') : props.error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 6, paddingVertical: space.sm },
  field: { width: 72 },
  number: { paddingHorizontal: 0, textAlign: 'center', fontFamily: fonts.display, fontSize: 21 },
});
