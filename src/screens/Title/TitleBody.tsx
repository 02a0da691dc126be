import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {memo, type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent} from 'react-native';
import {Columns} from '../../components/detail/Columns';
import {SourceLinks} from '../../components/detail/SourceLinks';
import {Section} from '../../components/Section';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {PastViewings} from '../../components/tracking/PastViewings';
import {AwardsSection, hasAwards} from './AwardsSection';
import {CastSection} from './CastSection';
import {FactsSection, listFactGroups} from './FactsSection';
import {FranchiseSection} from './FranchiseSection';
import {KeyFacts} from './KeyFacts';
import {ScoreCard} from './ScoreCard';
import {SeasonsSection} from './SeasonsSection';
import {SimilarSection} from './SimilarSection';
import {StorySection} from './StorySection';
import {StudiosSection} from './StudiosSection';
import {TitleActions} from './TitleActions';
import {WatchSection} from './WatchSection';

const COMMONS_URL = 'https://commons.wikimedia.org/';

function TitleSources({title}: {title: TitlePage}): ReactElement {
  const {t} = useTranslation();
  // Only people from Wikidata have their portraits from Commons.
  const hasCommonsPhotos = title.credits.some(
    credit => credit.portraitUrl && credit.personId?.startsWith('Q'),
  );
  return (
    <SourceLinks
      links={[
        ...title.sources.map(({provider, url}) => ({label: t(`title.sources.${provider}`), url})),
        {label: t('title.sources.commons'), url: hasCommonsPhotos ? COMMONS_URL : null},
      ]}
    />
  );
}

interface TitleBodyProps {
  title: TitlePage;
  onSeasonsLayout(event: LayoutChangeEvent): void;
}

function LowerSections({title, onSeasonsLayout}: TitleBodyProps): ReactElement {
  const factGroups = listFactGroups(title);
  return (
    <>
      <PastViewings title={title} />
      <CastSection title={title} />
      {title.series && (
        <SeasonsSection title={title} series={title.series} onLayout={onSeasonsLayout} />
      )}
      <FranchiseSection title={title} />
      <StudiosSection studios={title.studios} />
      <Columns>
        {hasAwards(title) && <AwardsSection title={title} />}
        {factGroups.length > 0 && <FactsSection groups={factGroups} />}
      </Columns>
      <SimilarSection title={title} />
      <TitleSources title={title} />
    </>
  );
}

const UpperSections = memo(function UpperSections({title}: {title: TitlePage}): ReactElement {
  return (
    <Columns>
      <Section>
        <KeyFacts title={title} />
        <ScoreCard title={title} />
        <TitleActions title={title} />
      </Section>
      <>
        <StorySection title={title} />
        <WatchSection title={title} />
      </>
    </Columns>
  );
});

export function TitleBody({title, onSeasonsLayout}: TitleBodyProps): ReactElement {
  // The lower sections render in a second, interruptible pass, after the first screenful paints.
  const showsLowerSections = useDeferredValue(true, false);
  return (
    <>
      <OfflineBanner />
      <UpperSections title={title} />
      {showsLowerSections && <LowerSections title={title} onSeasonsLayout={onSeasonsLayout} />}
    </>
  );
}
