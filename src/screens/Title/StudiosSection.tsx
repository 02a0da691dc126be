import type {TitleStudio} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {StudioLogo} from '../../components/StudioLogo';
import {useIsWidePane} from '../../navigation/layout';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {sizes, spacing} from '../../styles/theme';

export function StudiosSection({studios}: {studios: TitleStudio[]}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isWide = useIsWidePane();
  if (studios.length === 0) {
    return null;
  }
  return (
    <Section isFullWidth title={t('title.studios')}>
      <View style={styles.grid}>
        {studios.map(({id, name, role, logoUrl}) => (
          <View key={`${role}:${id ?? name}`} style={[styles.cell, isWide && styles.halfCell]}>
            <ListRow
              label={name}
              detail={t(`title.roles.${role}`)}
              leading={<StudioLogo name={name} path={logoUrl} height={44} />}
              onPress={id ? () => navigation.push('Studio', {id}) : undefined}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs},
  cell: {width: '100%', paddingHorizontal: sizes.gutter},
  halfCell: {width: '50%'},
});
