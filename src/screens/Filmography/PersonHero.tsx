import type {PersonPage} from '@foyer/core/catalogue/filmography';
import {calculateAge} from '@foyer/core/catalogue/people';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Artwork} from '../../components/Artwork';
import {FactLine} from '../../components/detail/FactLine';
import {Hero, HeroName} from '../../components/detail/Hero';
import {Gradient} from '../../components/Gradient';
import {Portrait} from '../../components/Portrait';
import {GeneratedArtwork} from '../../components/titles/GeneratedArtwork';
import {useToday} from '../../hooks/clock';
import {formatDate, joinDetails} from '../../i18n/format';
import {usePaneWidth} from '../../navigation/layout';
import {colors} from '../../styles/theme';
import {EntityDescription} from './EntityDescription';

const PHOTO_ASPECT_RATIO = 0.78;
const SIDE_SCRIM = [colors.background, colors.backgroundClear];

function LifeDates({
  person: {birthDate, birthPlace, deathDate},
}: {
  person: PersonPage;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const age = birthDate && calculateAge(birthDate, deathDate ?? today);
  const ageText = age ? t('filmography.age', {age}) : null;
  return (
    <>
      {birthDate && (
        <FactLine
          icon="cake-variant-outline"
          text={joinDetails([
            t(birthPlace ? 'filmography.bornIn' : 'filmography.born', {
              date: formatDate(birthDate),
              place: birthPlace ?? '',
            }),
            !deathDate && ageText,
          ])}
        />
      )}
      {deathDate && (
        <FactLine
          icon="candle"
          text={joinDetails([t('filmography.died', {date: formatDate(deathDate)}), ageText])}
        />
      )}
    </>
  );
}

/** The portrait sits at the top right and fades to the left and downward. */
export function PersonHero({person}: {person: PersonPage}): ReactElement {
  const paneWidth = usePaneWidth();
  const {id, name, portraitUrl} = person;
  const height = useSafeAreaInsets().top + (portraitUrl ? 400 : 280);
  const photoSize = {width: Math.min(paneWidth, height * PHOTO_ASPECT_RATIO), height};

  const artwork = portraitUrl ? (
    <View style={styles.photo}>
      <Artwork
        path={portraitUrl}
        {...photoSize}
        fallback={<GeneratedArtwork id={id} {...photoSize} />}
      />
      <Gradient colors={SIDE_SCRIM} direction="horizontal" locations={[0, 0.45]} />
    </View>
  ) : (
    <GeneratedArtwork id={name} width={paneWidth} height={height} />
  );

  return (
    <Hero minHeight={height} artwork={artwork}>
      {!portraitUrl && <Portrait name={name} size={80} />}
      <HeroName name={name} />
      <EntityDescription page={person} />
      <LifeDates person={person} />
    </Hero>
  );
}

const styles = StyleSheet.create({photo: {alignSelf: 'flex-end'}});
