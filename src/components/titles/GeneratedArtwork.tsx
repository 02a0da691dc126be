import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getIdentityGradient, hashId} from '../../styles/identityColors';
import {colors} from '../../styles/theme';
import {Gradient} from '../Gradient';

const RING_SCALES = [1.3, 0.86, 0.44];
const CENTER_POSITIONS = [0.2, 0.5, 0.8, 0.35, 0.68];

/** A background of concentric spotlights whose color and position are derived from `id`. */
export function GeneratedArtwork({
  id,
  width,
  height,
}: {
  id: string;
  width: number;
  height: number;
}): ReactElement {
  const centerX = width * (CENTER_POSITIONS[hashId(id) % CENTER_POSITIONS.length] ?? 0);
  const centerY = height * 0.24;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Gradient colors={getIdentityGradient(id)} />
      {RING_SCALES.map(scale => {
        const size = Math.min(width, height) * scale;
        return (
          <View
            key={scale}
            style={[
              styles.ring,
              {
                width: size,
                height: size,
                borderRadius: size / 2,
                left: centerX - size / 2,
                top: centerY - size / 2,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ring: {position: 'absolute', backgroundColor: colors.glass}});
