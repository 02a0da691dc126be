import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, inputSurface, spacing} from '../../styles/theme';
import {Field} from './Field';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A styled text input whose `label` is read only by screen readers. */
export function Input({label, style, ...props}: InputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.violet}
      maxFontSizeMultiplier={2}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export function TextField({error, style, ...props}: InputProps & {error?: string}): ReactElement {
  return (
    <Field label={props.label} error={error}>
      <Input style={[error ? styles.invalid : null, style]} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: inputSurface,
  multiline: {minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
});
