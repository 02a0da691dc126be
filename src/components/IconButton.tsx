import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName, glassSurface, radii} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({icon, color, style, ...props}: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...glassSurface,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
