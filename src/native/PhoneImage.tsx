import FastImage from '@d11/react-native-fast-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ImageProps} from '../services/platform';

export function PhoneImage({uri, ...props}: ImageProps): ReactElement {
  return <FastImage source={{uri}} style={StyleSheet.absoluteFill} {...props} />;
}
