import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {PICK_CARD_HEIGHT, PickCard} from '../../components/discovery/PickHero';
import {PreferencesNote} from '../../components/discovery/PreferencesNote';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {type SpinFilters, useSpinQuery} from '../../hooks/spin';
import {showError} from '../../services/notices';
import {radii} from '../../styles/theme';
import {SpinFields} from './SpinFields';

export function SpinScreen(): ReactElement {
  const {t} = useTranslation();
  const [filters, setFilters] = useState<SpinFilters>({});
  const query = useSpinQuery(filters);

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={PICK_CARD_HEIGHT} radius={radii.lg} />
    </Skeleton>
  );

  return (
    <Screen isNarrow title={t('discovery.spin.title')}>
      <PreferencesNote />
      <ScreenScroll>
        <Section>
          <View style={styles.result}>
            <QueryView query={query} skeleton={skeleton}>
              {title =>
                title ? (
                  <PickCard
                    title={title}
                    label={t('discovery.spin.result')}
                    icon="dice-multiple-outline"
                    summary={title.plot}
                  />
                ) : (
                  <MessageState
                    icon="dice-multiple-outline"
                    title={t('discovery.spin.emptyTitle')}
                    message={t('discovery.spin.emptyMessage')}
                  />
                )
              }
            </QueryView>
          </View>
          <Button
            variant="primary"
            icon="dice-multiple"
            label={t('discovery.spin.again')}
            isLoading={query.isFetching}
            disabled={!query.data}
            onPress={() => query.refetch({throwOnError: true}).catch(showError)}
          />
        </Section>
        <SpinFields filters={filters} onChange={changes => setFilters({...filters, ...changes})} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the controls under the user's finger as the result changes.
  result: {minHeight: PICK_CARD_HEIGHT, justifyContent: 'center'},
  skeleton: {paddingHorizontal: 0},
});
