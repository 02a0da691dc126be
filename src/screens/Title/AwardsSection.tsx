import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactLine} from '../../components/detail/FactLine';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {ExpandButton} from './ExpandButton';

const COLLAPSED_ROW_COUNT = 4;

export function hasAwards({awards, nominations, awardsSummary}: TitlePage): boolean {
  return awards.length > 0 || nominations.length > 0 || awardsSummary !== null;
}

export function AwardsSection({title}: {title: TitlePage}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = [
    ...title.awards.map(award => (
      <ListRow
        key={`won:${award}`}
        label={award}
        detail={t('title.awards.won')}
        leading={<Icon name="trophy" size={22} color="warning" />}
        onPress={() => navigation.push('FactResults', {fact: 'award', value: award})}
      />
    )),
    ...title.nominations.map(award => (
      <ListRow
        key={`nominated:${award}`}
        label={award}
        detail={t('title.awards.nominated')}
        icon="trophy-outline"
      />
    )),
  ];

  return (
    <Section title={t('title.awards.title')}>
      {title.awardsSummary && <FactLine icon="medal-outline" text={title.awardsSummary} />}
      {rows.length > 0 && <View>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</View>}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <ExpandButton
          label={t('title.awards.showAll', {count: rows.length})}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Section>
  );
}
