import {selectArtworkWidth} from '@foyer/core/catalogue/artwork';
import {type ReactElement, type ReactNode, useState} from 'react';
import {PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {getPlatform, type ImageProps} from '../services/platform';

interface ArtworkProps {
  /** A path on the server, as in `posterUrl`. */
  path: string | null;
  width: number;
  height: number;
  /** The width to request, in points, when it differs from `width`. */
  sourceWidth?: number;
  resizeMode?: ImageProps['resizeMode'];
  /** Shown until the image loads, and instead of a missing or broken one. */
  fallback: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function getArtworkUri(path: string, width: number): string {
  return `${getPlatform().serverUrl}${path}?width=${selectArtworkWidth(width * PixelRatio.get())}`;
}

export function Artwork({
  path,
  width,
  height,
  sourceWidth = width,
  resizeMode = 'cover',
  fallback,
  style,
}: ArtworkProps): ReactElement {
  const {Image} = getPlatform();
  // The state holds paths, not booleans, because lists recycle this component across titles.
  const [loadedPath, setLoadedPath] = useState<string>();
  const [failedPath, setFailedPath] = useState<string>();

  return (
    <View aria-hidden style={[styles.frame, {width, height}, style]}>
      {loadedPath !== path && fallback}
      {path !== null && failedPath !== path && (
        <Image
          key={path}
          uri={getArtworkUri(path, sourceWidth)}
          resizeMode={resizeMode}
          onLoad={() => setLoadedPath(path)}
          onError={() => setFailedPath(path)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
