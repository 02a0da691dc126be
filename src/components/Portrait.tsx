import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getIdentityGradient} from '../styles/identityColors';
import {Artwork} from './Artwork';
import {Gradient} from './Gradient';
import {Text} from './Text';

interface PortraitProps {
  name: string;
  path?: string | null;
  size: number;
}

export function getInitials(name: string): string {
  const initials = (name.match(/[\p{L}\p{N}]\S*/gu) ?? []).map(word => [...word][0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** A person's round photo, or their initials. */
export function Portrait({name, path = null, size}: PortraitProps): ReactElement {
  const initials = (
    <View style={[styles.initials, {height: size}]}>
      <Gradient colors={getIdentityGradient(name)} direction="diagonal" />
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{fontSize: size * 0.32, lineHeight: size * 0.42}}>
        {getInitials(name)}
      </Text>
    </View>
  );
  // Photos are upright with the face near the top, so the circle crops the bottom.
  return (
    <View style={[styles.circle, {width: size, height: size, borderRadius: size / 2}]}>
      <Artwork path={path} width={size} height={size * 1.25} fallback={initials} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {overflow: 'hidden'},
  initials: {alignItems: 'center', justifyContent: 'center'},
});
