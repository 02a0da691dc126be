import {roundCodeSchema} from '@foyer/core/rounds/round';
import {type FilterValues, toTitleFilters} from '@foyer/core/search/filterValues';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {describeFilters} from '../../components/filters/describeFilters';
import {FilterSheet} from '../../components/filters/FilterSheet';
import {SingleFieldForm} from '../../components/forms/SingleFieldForm';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useCurrentMinute} from '../../hooks/clock';
import {usePreferences} from '../../hooks/preferences';
import {useCreateRoundMutation, useJoinRoundMutation} from '../../hooks/rounds';
import {formatTime} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/routes';
import {useRoundTokens} from '../../store/roundTokens';

function CreateSection({onCreate}: {onCreate(code: string): void}): ReactElement {
  const {t} = useTranslation();
  const {familyMode} = usePreferences();
  const createRound = useCreateRoundMutation();
  const [selectedFilters, setSelectedFilters] = useState<FilterValues>({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filters = {...selectedFilters, family: familyMode || selectedFilters.family};

  const startRound = (): void =>
    createRound.mutate(toTitleFilters(filters, new Date()), {
      onSuccess: ({code}) => onCreate(code),
    });

  return (
    <Section>
      <Text color="textSecondary">{t('rounds.intro')}</Text>
      <Card>
        <ListRow
          icon="tune-variant"
          label={t('filters.title')}
          detail={describeFilters(filters) || t('rounds.noFilters')}
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      <Button
        variant="primary"
        label={t('rounds.create')}
        isLoading={createRound.isPending}
        onPress={startRound}
      />
      <FilterSheet
        isVisible={isSheetVisible}
        value={selectedFilters}
        onApply={setSelectedFilters}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}

export function GroupPickScreen({navigation}: ScreenProps<'GroupPick'>): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentMinute();
  const joinRound = useJoinRoundMutation();
  const currentRounds = useRoundTokens().tokens.filter(({expiresAt}) => new Date(expiresAt) > now);
  const openRound = (code: string): void => navigation.push('Round', {code});

  const submitCode = async (code: string): Promise<void> => {
    // Joining again would leave this device's first participant behind, blocking every win.
    if (!currentRounds.some(round => round.code === code)) {
      await joinRound.mutateAsync(code);
    }
    openRound(code);
  };

  return (
    <Screen isNarrow title={t('rounds.title')} offlineMessage={t('rounds.offline')}>
      <ScreenScroll>
        <CreateSection onCreate={openRound} />
        <Section title={t('rounds.joinTitle')}>
          <SingleFieldForm
            autoCapitalize="characters"
            autoCorrect={false}
            label={t('rounds.code')}
            schema={roundCodeSchema}
            submitLabel={t('rounds.join')}
            onSubmit={submitCode}
          />
        </Section>
        {currentRounds.length > 0 && (
          <Section title={t('rounds.current')}>
            {currentRounds.map(({code, expiresAt}) => (
              <ListRow
                key={code}
                icon="cards-outline"
                label={code}
                detail={t('rounds.endsAt', {time: formatTime(new Date(expiresAt))})}
                onPress={() => openRound(code)}
              />
            ))}
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
