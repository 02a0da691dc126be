import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NoTitlesState} from '../../components/discovery/NoTitlesState';
import {PreferencesNote} from '../../components/discovery/PreferencesNote';
import {createOptions} from '../../components/forms/options';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {MessageState} from '../../components/states/MessageState';
import {Toolbar} from '../../components/Toolbar';
import {useComingSoonQuery, useForYouQuery} from '../../hooks/comingSoon';
import {ReleaseList} from './ReleaseList';

const SEGMENTS = ['all', 'forYou'] as const;
type Segment = (typeof SEGMENTS)[number];

function AllReleases(): ReactElement {
  const {t} = useTranslation();
  const query = useComingSoonQuery();
  return (
    <>
      <PreferencesNote />
      <ReleaseList
        query={query}
        paging={query}
        emptyState={
          <NoTitlesState
            icon="calendar-blank-outline"
            title={t('discovery.comingSoon.emptyTitle')}
            message={t('discovery.comingSoon.emptyMessage')}
          />
        }
      />
    </>
  );
}

function PersonalReleases(): ReactElement {
  const {t} = useTranslation();
  return (
    <ReleaseList
      query={useForYouQuery()}
      emptyState={
        <MessageState
          icon="calendar-heart"
          title={t('discovery.comingSoon.forYouEmptyTitle')}
          message={t('discovery.comingSoon.forYouEmptyMessage')}
        />
      }
    />
  );
}

export function ComingSoonScreen(): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<Segment>('all');
  return (
    <Screen
      isNarrow
      title={t(
        segment === 'all' ? 'common.tabs.ComingSoonTab' : 'discovery.comingSoon.forYouTitle',
      )}>
      <Toolbar>
        <SegmentedControl<Segment>
          options={createOptions(SEGMENTS, value => t(`discovery.comingSoon.${value}`))}
          value={segment}
          onChange={setSegment}
        />
      </Toolbar>
      {segment === 'all' ? <AllReleases /> : <PersonalReleases />}
    </Screen>
  );
}
