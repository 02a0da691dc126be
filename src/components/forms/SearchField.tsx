import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes} from '../../styles/theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Input, type InputProps} from './TextField';

export function SearchField(props: InputProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <Input
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholder={props.label}
        style={[styles.input, props.value ? styles.clearableInput : null]}
        {...props}
      />
      <View style={[styles.accessory, styles.icon]}>
        <Icon name="magnify" size={22} color="textMuted" />
      </View>
      {props.value ? (
        <Touchable
          label={t('common.clearText')}
          onPress={() => props.onChangeText?.('')}
          style={[styles.accessory, styles.clear]}>
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {paddingLeft: sizes.touchTarget, borderRadius: radii.pill},
  clearableInput: {paddingRight: sizes.touchTarget},
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {left: 0, pointerEvents: 'none'},
  clear: {right: 0},
});
