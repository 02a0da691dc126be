import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {HomeRow} from '@foyer/core/discovery/home';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Section} from '../../components/Section';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {PosterRow, useRowPosterWidth} from '../../components/titles/PosterRow';
import {useToday} from '../../hooks/clock';
import {formatDate} from '../../i18n/format';
import {usePaneWidth} from '../../navigation/layout';
import {sizes, spacing} from '../../styles/theme';
import {RankedRow} from './RankedRow';

function OnThisDayRow({titles}: {titles: TitleCard[]}): ReactElement {
  const {t} = useTranslation();
  const today = parseISO(useToday());
  const isExactDay = titles.every(title => title.releaseDate?.endsWith(format(today, '-MM-dd')));
  return (
    <Section
      isFullWidth
      title={t('discovery.rows.onThisDay.title')}
      subtitle={t(`discovery.rows.onThisDay.${isExactDay ? 'rule' : 'nearbyRule'}`, {
        day: format(today, 'd MMMM'),
      })}>
      <PosterRow
        titles={titles}
        getCaption={({releaseDate}) => (releaseDate ? formatDate(releaseDate, 'short') : undefined)}
      />
    </Section>
  );
}

export function CuratedRow({row: {id, titles}}: {row: HomeRow}): ReactElement {
  const {t} = useTranslation();
  if (id === 'bestKnown') {
    return <RankedRow titles={titles} />;
  }
  if (id === 'onThisDay') {
    return <OnThisDayRow titles={titles} />;
  }
  return (
    <Section
      isFullWidth
      title={t(`discovery.rows.${id}.title`)}
      subtitle={t(`discovery.rows.${id}.rule`)}>
      <PosterRow titles={titles} />
    </Section>
  );
}

export function CuratedRowSkeleton(): ReactElement {
  const width = useRowPosterWidth();
  const posterCount = Math.ceil(usePaneWidth() / width);
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({length: posterCount}, (_, index) => (
        <SkeletonBlock key={index} width={width} height={width / sizes.posterAspectRatio} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({skeleton: {flexDirection: 'row', gap: spacing.sm}});
