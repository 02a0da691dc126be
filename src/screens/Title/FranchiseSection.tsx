import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Carousel} from '../../components/Carousel';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Poster} from '../../components/titles/Poster';
import {useRowPosterWidth} from '../../components/titles/PosterRow';
import {PosterTile} from '../../components/titles/PosterTile';
import {joinDetails} from '../../i18n/format';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {colors, radii} from '../../styles/theme';
import {useFamilyFilter} from './useFamilyFilter';

export function FranchiseSection({title}: {title: TitlePage}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const width = useRowPosterWidth();
  const isAllowed = useFamilyFilter();
  const {franchiseId, franchiseName} = title;
  const parts = title.franchiseParts.filter(part => part.id === title.id || isAllowed(part));
  if (!franchiseId || parts.length < 2) {
    return null;
  }

  const renderPart = (part: TitleCard): ReactElement => {
    const year = String(part.year ?? t('common.unknownYear'));
    if (part.id !== title.id) {
      return <PosterTile title={part} width={width} caption={year} />;
    }
    return (
      <View style={[styles.current, {width}]}>
        <View>
          <Poster title={part} width={width} />
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        </View>
        <Text variant="badge" color="link">
          {joinDetails([year, t('title.franchise.current')])}
        </Text>
      </View>
    );
  };

  const openFranchise = (): void =>
    navigation.push('FactResults', {
      fact: 'franchise',
      value: franchiseId,
      label: franchiseName ?? title.name,
    });

  return (
    <Section
      isFullWidth
      title={t('title.franchise.title')}
      subtitle={franchiseName ?? undefined}
      action={{label: t('common.seeAll'), onPress: openFranchise}}>
      <Carousel
        data={parts}
        itemWidth={width}
        keyExtractor={part => part.id}
        renderItem={({item}) => renderPart(item)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  current: {gap: 6},
  outline: {borderRadius: radii.md, borderWidth: 3, borderColor: colors.link},
});
