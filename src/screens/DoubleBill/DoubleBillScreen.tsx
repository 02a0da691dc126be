import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {rankSecondFeatures} from '@foyer/core/discovery/doubleBill';
import {addMinutes} from 'date-fns/addMinutes';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TitleQueryView} from '../../components/detail/TitleQueryView';
import {PickCard} from '../../components/discovery/PickHero';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {TitleRow} from '../../components/titles/TitleRow';
import {useCurrentMinute, useToday} from '../../hooks/clock';
import {usePreferences} from '../../hooks/preferences';
import {useTitleQuery} from '../../hooks/titles';
import {formatDuration, formatTime} from '../../i18n/format';
import {formatSimilarityReason} from '../../i18n/similarity';
import type {ScreenProps} from '../../navigation/routes';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {useLibrary} from '../../store/library';

/** Renders nothing unless both running times are known. */
function TotalRuntime({first, second}: {first: TitleCard; second: TitleCard}): ReactElement | null {
  const {t} = useTranslation();
  const now = useCurrentMinute();
  if (!first.runtimeMin || !second.runtimeMin) {
    return null;
  }
  const totalMinutes = first.runtimeMin + second.runtimeMin;
  return (
    <ListRow
      icon="clock-outline"
      label={t('discovery.doubleBill.together', {duration: formatDuration(totalMinutes)})}
      detail={t('title.endsAt.movie', {time: formatTime(addMinutes(now, totalMinutes))})}
    />
  );
}

function SecondFeature({first}: {first: TitlePage}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [skipCount, setSkipCount] = useState(0);
  const libraryTitles = useLibrary(state => state.view.titles);
  const suggestions = rankSecondFeatures(first, {
    today: useToday(),
    familyMode: usePreferences().familyMode,
    hasWatched: titleId => Boolean(libraryTitles.get(titleId)?.viewings.length),
  });
  const suggestion = suggestions[skipCount % suggestions.length];

  if (!suggestion) {
    return (
      <MessageState
        icon="movie-open-plus-outline"
        title={t('discovery.doubleBill.emptyTitle')}
        message={t('discovery.doubleBill.emptyMessage')}
        action={{label: t('discovery.spin.title'), onPress: () => navigation.push('Spin')}}
      />
    );
  }
  return (
    <Section>
      <PickCard
        title={suggestion.title}
        label={t('discovery.doubleBill.second')}
        icon="movie-open-plus-outline"
        summary={formatSimilarityReason(suggestion.reason)}
      />
      <TotalRuntime first={first} second={suggestion.title} />
      {suggestions.length > 1 && (
        <Button
          variant="primary"
          icon="shuffle-variant"
          label={t('discovery.doubleBill.another')}
          onPress={() => setSkipCount(skipCount + 1)}
        />
      )}
    </Section>
  );
}

export function DoubleBillScreen({route}: ScreenProps<'DoubleBill'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen isNarrow title={t('title.doubleBill')}>
      <TitleQueryView query={useTitleQuery(route.params.id)}>
        {first => (
          <ScreenScroll>
            <Section isFullWidth title={t('discovery.doubleBill.first')}>
              <TitleRow title={first} />
            </Section>
            <SecondFeature first={first} />
          </ScreenScroll>
        )}
      </TitleQueryView>
    </Screen>
  );
}
