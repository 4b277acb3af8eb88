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
import { colors, fonts, maxTextScale, radius, space, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  /** Marks the box when its error is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: Props): ReactElement {
  const {
    label,
    hideLabel,
    error,
    invalid = !!error,
    hint,
    leading,
    trailing,
    style,
    inputStyle,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secretLine}
          selectionColor={colors.orange}
          returnKeyType="done"
          {...input}
          onFocus={(event) => {
            setFocused(true);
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
      <Notice text={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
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
          <IconButton bare icon="close-circle" label="Clear search" onPress={() => props.onChangeText('')} />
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
  leading: { paddingLeft: space.md },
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
