import {getEpisodeCode} from '@foyer/core/library/libraryTitle';
import {listUpNext, type UpNext} from '@foyer/core/library/upNext';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useToday} from '../../hooks/clock';
import {useLibraryTitles} from '../../hooks/library';
import {joinDetails} from '../../i18n/format';
import {usePaneWidth} from '../../navigation/layout';
import {sizes, spacing} from '../../styles/theme';
import {Card} from '../Card';
import {Carousel} from '../Carousel';
import {Section} from '../Section';
import {Text} from '../Text';
import {Poster} from '../titles/Poster';
import {TitleLink, useOpenTitle} from '../titles/TitleLink';
import {ROW_POSTER_WIDTH} from '../titles/TitleRow';
import {EpisodeCheckbox} from './EpisodeCheckbox';
import {PercentBar} from './PercentBar';

const MAX_CARD_WIDTH = 400;
/** Leaves the edge of the next card in view. */
const NEXT_CARD_INSET = 24;

function UpNextCard({upNext, width}: {upNext: UpNext; width: number}): ReactElement {
  const {t} = useTranslation();
  const openTitle = useOpenTitle();
  const {card, episode, progress} = upNext;
  const episodeLabel = joinDetails([getEpisodeCode(episode), episode.name]);
  return (
    <Card style={[styles.card, {width}]}>
      <TitleLink
        title={card}
        description={t('library.upNext.label', {episode: episodeLabel, percent: progress.percent})}
        onPress={() => openTitle(card, 'seasons')}
        style={styles.link}>
        <Poster title={card} width={ROW_POSTER_WIDTH} />
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={1}>
            {card.name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {episodeLabel}
          </Text>
          <PercentBar percent={progress.percent} />
        </View>
      </TitleLink>
      <EpisodeCheckbox title={card} episode={episode} />
    </Card>
  );
}

export function UpNextSection(): ReactElement | null {
  const {t} = useTranslation();
  const titles = useLibraryTitles();
  const today = useToday();
  const paneWidth = usePaneWidth();
  const upNextList = useMemo(() => listUpNext(titles, today), [titles, today]);
  if (upNextList.length === 0) {
    return null;
  }
  const inset = 2 * sizes.gutter + (upNextList.length > 1 ? NEXT_CARD_INSET : 0);
  const width = Math.min(MAX_CARD_WIDTH, paneWidth - inset);
  return (
    <Section title={t('library.upNext.title')} isFullWidth>
      <Carousel
        data={upNextList}
        itemWidth={width}
        keyExtractor={({card}) => card.id}
        renderItem={({item}) => <UpNextCard upNext={item} width={width} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.md, paddingRight: spacing.sm},
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: spacing.xs},
});
