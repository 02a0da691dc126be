import type {StudioPage} from '@foyer/core/catalogue/filmography';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Artwork} from '../../components/Artwork';
import {FactLine} from '../../components/detail/FactLine';
import {Hero, HeroName} from '../../components/detail/Hero';
import {StudioLogo} from '../../components/StudioLogo';
import {GeneratedArtwork} from '../../components/titles/GeneratedArtwork';
import {usePaneWidth} from '../../navigation/layout';
import {spacing} from '../../styles/theme';
import {EntityDescription} from './EntityDescription';

export function StudioHero({studio}: {studio: StudioPage}): ReactElement {
  const {t} = useTranslation();
  const width = usePaneWidth();
  const height = useSafeAreaInsets().top + 280;
  const backdropPath =
    studio.summary?.bestKnown.find(title => title.backdropUrl)?.backdropUrl ?? null;
  return (
    <Hero
      minHeight={height}
      artwork={
        <Artwork
          path={backdropPath}
          width={width}
          height={height}
          fallback={<GeneratedArtwork id={studio.name} width={width} height={height} />}
        />
      }>
      <View style={styles.logo}>
        <StudioLogo name={studio.name} path={studio.logoUrl} height={84} />
      </View>
      <HeroName name={studio.name} />
      <EntityDescription page={studio} />
      {studio.country && <FactLine icon="map-marker-outline" text={studio.country} />}
      {studio.foundedYear !== null && (
        <FactLine icon="flag-outline" text={t('filmography.founded', {year: studio.foundedYear})} />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({logo: {alignSelf: 'flex-start', marginBottom: spacing.sm}});
