import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getPlatform, type GradientProps} from '../services/platform';

/** A gradient that fills its parent unless `style` positions it. */
export function Gradient({style = StyleSheet.absoluteFill, ...props}: GradientProps): ReactElement {
  const {Gradient: PlatformGradient} = getPlatform();
  return <PlatformGradient style={[styles.gradient, style]} {...props} />;
}

const styles = StyleSheet.create({gradient: {pointerEvents: 'none'}});
