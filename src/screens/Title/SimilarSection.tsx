import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Section} from '../../components/Section';
import {PosterRow} from '../../components/titles/PosterRow';
import {formatSimilarityReason} from '../../i18n/similarity';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {sizes} from '../../styles/theme';
import {useFamilyFilter} from './useFamilyFilter';

export function SimilarSection({title}: {title: TitlePage}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isAllowed = useFamilyFilter();
  // Franchise parts have their own section.
  const suggestions = title.similar.filter(
    suggestion => suggestion.reason.type !== 'franchise' && isAllowed(suggestion.title),
  );
  const reasons = suggestions.map(suggestion => formatSimilarityReason(suggestion.reason));
  const hasSuggestions = suggestions.length > 0;

  return (
    <Section isFullWidth title={hasSuggestions ? t('title.similar') : undefined}>
      {hasSuggestions && (
        <PosterRow
          titles={suggestions.map(suggestion => suggestion.title)}
          getCaption={(_title, index) => reasons[index]}
        />
      )}
      <ButtonRow style={styles.buttons}>
        <Button
          icon="movie-open-plus-outline"
          label={t('title.doubleBill')}
          onPress={() => navigation.push('DoubleBill', {id: title.id})}
        />
        <Button
          icon="compare-horizontal"
          label={t('title.compare')}
          onPress={() => navigation.push('Compare', {id: title.id})}
        />
      </ButtonRow>
    </Section>
  );
}

const styles = StyleSheet.create({buttons: {paddingHorizontal: sizes.gutter}});
