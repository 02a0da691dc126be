import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getIdentityGradient} from '../styles/identityColors';
import {colors} from '../styles/theme';
import {Artwork} from './Artwork';
import {Gradient} from './Gradient';
import {getInitials} from './Portrait';
import {Text} from './Text';

const MAX_MONOGRAM_LENGTH = 3;

interface StudioLogoProps {
  name: string;
  path: string | null;
  height: number;
}

/** A studio's logo on white, since most logos are dark on a transparent background; else its initials. */
export function StudioLogo({name, path, height}: StudioLogoProps): ReactElement {
  const padding = height * 0.12;
  const initials = (
    <View style={styles.initials}>
      <Text
        variant="heading"
        color={path ? 'textOnAccent' : 'text'}
        allowFontScaling={false}
        style={{fontSize: height * 0.36, lineHeight: height * 0.48}}>
        {name.length <= MAX_MONOGRAM_LENGTH ? name : getInitials(name)}
      </Text>
    </View>
  );
  return (
    <View
      style={[styles.plate, path !== null && styles.white, {padding, borderRadius: height * 0.22}]}>
      {!path && <Gradient colors={getIdentityGradient(name)} direction="diagonal" />}
      <Artwork
        path={path}
        width={height * 1.5 - 2 * padding}
        height={height - 2 * padding}
        resizeMode="contain"
        fallback={initials}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {overflow: 'hidden', borderWidth: 1, borderColor: colors.border},
  white: {backgroundColor: colors.text},
  initials: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
