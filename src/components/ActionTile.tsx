import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, glassSurface, radii, sizes} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ActionTileProps extends TouchableProps {
  icon: IconName;
  /** Fills the circle while the action's state is on. */
  activeColor?: ColorName;
}

/** A round icon above its caption. Tiles in a row share the row's width. */
export function ActionTile({icon, activeColor, ...props}: ActionTileProps): ReactElement {
  return (
    <Touchable style={styles.tile} {...props}>
      <View style={[styles.circle, activeColor && {backgroundColor: colors[activeColor]}]}>
        <Icon name={icon} size={22} color={activeColor ? 'textOnAccent' : 'text'} />
      </View>
      <Text variant="caption" color={activeColor ? 'text' : 'textSecondary'} align="center">
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, minWidth: 54, alignItems: 'center', gap: 6},
  circle: {
    ...glassSurface,
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
