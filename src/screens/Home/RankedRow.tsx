import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Carousel} from '../../components/Carousel';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useRowPosterWidth} from '../../components/titles/PosterRow';
import {PosterTile} from '../../components/titles/PosterTile';
import {spacing} from '../../styles/theme';

function formatYearRange(titles: TitleCard[]): string {
  const years = titles.flatMap(title => title.year ?? []);
  const firstYear = Math.min(...years);
  const lastYear = Math.max(...years);
  return firstYear === lastYear ? String(lastYear) : `${firstYear}–${lastYear}`;
}

/** Posters in rank order, each beside its large numeral. */
export function RankedRow({titles}: {titles: TitleCard[]}): ReactElement {
  const {t} = useTranslation();
  const width = useRowPosterWidth();
  return (
    <Section
      isFullWidth
      title={t('discovery.rows.bestKnown.title', {years: formatYearRange(titles)})}
      subtitle={t('discovery.rows.bestKnown.rule')}>
      <Carousel
        data={titles}
        itemWidth={width}
        keyExtractor={title => title.id}
        renderItem={({item, index}) => (
          <View style={styles.item}>
            <Text
              variant="display"
              allowFontScaling={false}
              style={[styles.numeral, {fontSize: width, lineHeight: width}]}>
              {index + 1}
            </Text>
            <PosterTile title={item} width={width} />
          </View>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'flex-end'},
  numeral: {marginRight: -spacing.xxs},
});
