import {type ReactElement, useRef} from 'react';
import {type LayoutChangeEvent, type ScrollView, View} from 'react-native';
import {DetailError} from '../../components/detail/DetailError';
import {DetailScreen, useDetailBarHeight} from '../../components/detail/DetailScreen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {getCachedTitleCard, refreshTitle, useTitleQuery} from '../../hooks/titles';
import {formatTitleName} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../styles/theme';
import {TitleBody} from './TitleBody';
import {TitleHero} from './TitleHero';
import {TitleSkeleton} from './TitleSkeleton';

export function TitleScreen({route}: ScreenProps<'Title'>): ReactElement {
  const {id, section} = route.params;
  const {data: page, error, refetch} = useTitleQuery(id);
  const card = page ?? getCachedTitleCard(id);
  const barHeight = useDetailBarHeight();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledToSeasons = useRef(false);
  const handleSeasonsLayout = ({nativeEvent: {layout}}: LayoutChangeEvent): void => {
    if (section === 'seasons' && !hasScrolledToSeasons.current) {
      hasScrolledToSeasons.current = true;
      scrollRef.current?.scrollTo({y: layout.y - barHeight - spacing.lg, animated: false});
    }
  };

  return (
    <DetailScreen
      key={id}
      name={card && formatTitleName(card)}
      path={`title/${id}`}
      webUrl={`https://www.imdb.com/title/${id}/`}>
      {scrollProps => (
        <ScreenScroll
          ref={scrollRef}
          onRefresh={options => refreshTitle(id, options)}
          {...scrollProps}>
          {card ? <TitleHero card={card} page={page} /> : <View style={{height: barHeight}} />}
          {page && <TitleBody title={page} onSeasonsLayout={handleSeasonsLayout} />}
          {!page && error && <DetailError error={error} onRetry={refetch} />}
          {!page && !error && <TitleSkeleton includesHero={!card} />}
        </ScreenScroll>
      )}
    </DetailScreen>
  );
}
