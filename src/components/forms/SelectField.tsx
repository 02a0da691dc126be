import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, fonts, inputSurface} from '../../styles/theme';
import {Field} from './Field';
import type {Option} from './options';

interface SelectFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The platform's picker. Options are selected by index, so `Value` can be any type. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const selectOption = (_value: number, index: number): void => {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  };
  return (
    <Field label={label}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        mode="dropdown"
        dropdownIconColor={colors.text}
        selectedValue={options.findIndex(option => option.value === value)}
        onValueChange={selectOption}
        style={inputSurface}
        itemStyle={styles.wheel}>
        {options.map((option, index) => (
          <Picker.Item key={option.label} label={option.label} value={index} />
        ))}
      </Picker>
    </Field>
  );
}

const styles = StyleSheet.create({
  wheel: {height: 120, color: colors.text, fontFamily: fonts.regular, fontSize: 16},
});
