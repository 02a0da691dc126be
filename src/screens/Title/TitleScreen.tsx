import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DetailError} from '../../components/detail/DetailError';
import {DetailScreen, useDetailBarHeight} from '../../components/detail/DetailScreen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {getCachedTitleCard, refreshTitle, useTitleQuery} from '../../hooks/titles';
import {formatTitleName} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/routes';
import {TitleBody} from './TitleBody';
import {TitleHero} from './TitleHero';
import {TitleSkeleton} from './TitleSkeleton';

export function TitleScreen({route}: ScreenProps<'Title'>): ReactElement {
  const {id} = route.params;
  const {data: page, error, refetch} = useTitleQuery(id);
  const card = page ?? getCachedTitleCard(id);
  const barHeight = useDetailBarHeight();

  return (
    <DetailScreen
      key={id}
      name={card && formatTitleName(card)}
      path={`title/${id}`}
      webUrl={`https://www.imdb.com/title/${id}/`}>
      {scrollProps => (
        <ScreenScroll onRefresh={() => refreshTitle(id)} {...scrollProps}>
          {card ? <TitleHero card={card} page={page} /> : <View style={{height: barHeight}} />}
          {page && <TitleBody title={page} />}
          {!page && error && <DetailError error={error} onRetry={refetch} />}
          {!page && !error && <TitleSkeleton includesHero={!card} />}
        </ScreenScroll>
      )}
    </DetailScreen>
  );
}
