import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TitleQueryView} from '../../components/detail/TitleQueryView';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useRowPosterWidth} from '../../components/titles/PosterRow';
import {PosterTile} from '../../components/titles/PosterTile';
import {useTitleQuery} from '../../hooks/titles';
import {spacing} from '../../styles/theme';
import {compareFacts, findSharedPeople} from './comparedFacts';
import {FactRow} from './FactRow';

function ComparisonTable({first, second}: {first: TitlePage; second: TitlePage}): ReactElement {
  const {t} = useTranslation();
  const posterWidth = useRowPosterWidth();
  const sharedPeople = findSharedPeople(first, second).join(', ');
  return (
    <ScreenScroll>
      <Section>
        <View style={styles.columns}>
          {[first, second].map((title, index) => (
            <View key={index} style={styles.column}>
              <PosterTile title={title} width={posterWidth} />
              <Text role="heading" variant="strong" align="center">
                {title.name}
              </Text>
            </View>
          ))}
        </View>
        {compareFacts(first, second).map(fact => (
          <FactRow key={fact.label} {...fact} />
        ))}
        {sharedPeople ? (
          <FactRow
            label={t('discovery.compare.sharedPeople')}
            values={[{text: sharedPeople, isHigher: false}]}
          />
        ) : null}
      </Section>
    </ScreenScroll>
  );
}

export function Comparison({first, secondId}: {first: TitlePage; secondId: string}): ReactElement {
  return (
    <TitleQueryView query={useTitleQuery(secondId)}>
      {second => <ComparisonTable first={first} second={second} />}
    </TitleQueryView>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.lg},
  column: {flex: 1, alignItems: 'center', gap: spacing.sm},
});
