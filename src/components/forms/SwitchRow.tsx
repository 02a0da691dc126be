import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {colors, spacing} from '../../styles/theme';
import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';

interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({value, disabled, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={spacing.md}
          thumbColor={colors.text}
          trackColor={{false: colors.glassSelected, true: colors.success}}
        />
      }
    />
  );
}
