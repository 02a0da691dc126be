import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {spacing} from '../../styles/theme';

const MAX_OTHER_NAME_COUNT = 4;

interface FactGroup {
  label: string;
  values: string[];
  /** The search that each value opens. Without it the values are plain text. */
  fact?: 'filmedIn' | 'setIn' | 'novel';
}

export function listFactGroups(title: TitlePage): FactGroup[] {
  const {basedOnNovel, sourceWorks} = title;
  const groups: FactGroup[] = [
    {label: t('title.facts.filmedIn'), values: title.filmingLocations, fact: 'filmedIn'},
    {label: t('title.facts.setIn'), values: title.settings, fact: 'setIn'},
    {
      label: t('title.facts.basedOn'),
      values: basedOnNovel && sourceWorks.length === 0 ? [t('title.facts.novel')] : sourceWorks,
      fact: basedOnNovel ? 'novel' : undefined,
    },
    {label: t('title.facts.languages'), values: title.languages},
    {label: t('title.facts.countries'), values: title.countries},
    {label: t('title.facts.otherNames'), values: title.otherNames.slice(0, MAX_OTHER_NAME_COUNT)},
  ];
  return groups.filter(group => group.values.length > 0);
}

export function FactsSection({groups}: {groups: FactGroup[]}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Section title={t('title.facts.title')}>
      {groups.map(({label, values, fact}) => (
        <View key={label} style={styles.group}>
          <Text variant="badge" color="textMuted">
            {label}
          </Text>
          {fact ? (
            <ChipGroup>
              {values.map(value => (
                <Chip
                  key={value}
                  label={value}
                  onPress={() =>
                    navigation.push('FactResults', fact === 'novel' ? {fact} : {fact, value})
                  }
                />
              ))}
            </ChipGroup>
          ) : (
            <Text>{values.join(', ')}</Text>
          )}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.xxs}});
