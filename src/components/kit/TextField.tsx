import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { withoutAccentPiles } from '../../engine/names';
import { LONGEST_PASTE } from '../../engine/seating';
import { t } from '../../services/words';
import { colors, fonts, maxTextScale, radius, space, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  /** Marks the box when its error is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** Makes room for a pasted list of players. */
  takesList?: boolean;
  /** For a field too narrow to say that it has refused a paste. */
  onTooLong?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

/** In code units, which cost nothing to count. It is well above what any name or note may hold. */
const LONGEST_TEXT = 2000;
/** The system cuts a paste at a whole character, so it is given room to overshoot the limit. */
const OVERSHOOT = 100;

/** An oversized paste is refused whole, before anything reads or draws it, and what was there stays. */
export function TextField(props: Props): ReactElement {
  const {
    label,
    hideLabel,
    error,
    invalid = !!error,
    hint,
    takesList,
    onTooLong,
    leading,
    trailing,
    style,
    inputStyle,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const [refused, setRefused] = useState(false);
  const limit = takesList ? LONGEST_PASTE : LONGEST_TEXT;
  const problem = refused && !onTooLong ? t('kit.tooLong') : error;

  function type(text: string): void {
    const grew = text.length > (input.value?.length ?? 0);
    const tooLong = grew && (text.length > limit || withoutAccentPiles(text) !== text);
    setRefused(tooLong);
    if (tooLong) onTooLong?.();
    else input.onChangeText?.(text);
  }

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <View
        style={[
          styles.box,
          !!leading && styles.indented,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secretLine}
          selectionColor={colors.orange}
          returnKeyType="done"
          {...input}
          maxLength={limit + OVERSHOOT}
          onChangeText={type}
          onFocus={(event) => {
            setFocused(true);
            setRefused(false);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
        />
        {trailing}
      </View>
      <Notice text={problem} />
      {hint && !problem ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchProps): ReactElement {
  return (
    <TextField
      {...props}
      hideLabel
      role="searchbox"
      maxFontSizeMultiplier={maxTextScale.control}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color={colors.muted} />}
      trailing={
        props.value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            label={t('kit.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.rim,
    borderRadius: radius.lg,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.orange },
  invalid: { borderColor: colors.red },
  indented: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
