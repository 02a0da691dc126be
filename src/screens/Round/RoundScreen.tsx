import {roundCodeSchema, type RoundTitle} from '@foyer/core/rounds/round';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/forms/ErrorText';
import {JoinCodeCard} from '../../components/JoinCodeCard';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {Text} from '../../components/Text';
import {Poster} from '../../components/titles/Poster';
import {TitleLink, useOpenTitle} from '../../components/titles/TitleLink';
import {useJoinRoundMutation, useNewStackMutation, useRoundQuery} from '../../hooks/rounds';
import {LINK_PREFIX, type ScreenProps} from '../../navigation/routes';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {getErrorMessage} from '../../services/api';
import {type RoundToken, useRoundTokens} from '../../store/roundTokens';
import {NotFoundScreen} from '../NotFound/NotFoundScreen';
import {PeopleSection} from './PeopleSection';
import {TitleSummary} from './TitleSummary';
import {
  type RoundSectionProps,
  usePosterWidth,
  VotingSection,
  VotingSkeleton,
} from './VotingSection';

function JoinPrompt({code}: {code: string}): ReactElement {
  const {t} = useTranslation();
  const {mutate, isPending, error} = useJoinRoundMutation();
  return (
    <Section>
      <MessageState
        icon="cards-outline"
        title={t('rounds.joinPrompt', {code})}
        message={t('rounds.intro')}
      />
      <Button
        variant="primary"
        label={t('rounds.join')}
        isLoading={isPending}
        onPress={() => mutate(code)}
      />
      <ErrorText message={error && getErrorMessage(error)} />
    </Section>
  );
}

function WinnerSection({winner}: {winner: RoundTitle}): ReactElement {
  const {t} = useTranslation();
  const openTitle = useOpenTitle();
  return (
    <Section>
      <Text role="heading" variant="display" color="success" align="center">
        {t('rounds.wonTitle')}
      </Text>
      <TitleLink title={winner} style={styles.winnerPoster}>
        <Poster title={winner} width={usePosterWidth()} />
      </TitleLink>
      <TitleSummary title={winner} />
      <Button variant="primary" label={t('rounds.openWinner')} onPress={() => openTitle(winner)} />
    </Section>
  );
}

function RoundSections({round, roundToken}: RoundSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const newStack = useNewStackMutation(roundToken);
  const {code} = round;

  if (round.winner) {
    return <WinnerSection winner={round.winner} />;
  }
  if (round.status === 'expired') {
    return (
      <MessageState
        icon="clock-outline"
        title={t('rounds.expiredTitle')}
        message={t('rounds.expiredMessage')}
        action={{label: t('rounds.newRound'), onPress: () => navigation.popTo('GroupPick')}}
      />
    );
  }
  return (
    <>
      <Section>
        <JoinCodeCard
          label={t('rounds.codeLabel', {count: round.participants.length})}
          code={code}
          invitation={t('rounds.invitation', {code, link: `${LINK_PREFIX}round/${code}`})}
        />
      </Section>
      {round.status === 'exhausted' ? (
        <MessageState
          icon="cards-outline"
          title={t('rounds.exhaustedTitle')}
          message={t('rounds.exhaustedMessage')}
          action={{label: t('rounds.newStack'), onPress: () => newStack.mutate()}}
        />
      ) : (
        <VotingSection round={round} roundToken={roundToken} />
      )}
      <PeopleSection round={round} roundToken={roundToken} />
    </>
  );
}

function JoinedRound({roundToken}: {roundToken: RoundToken}): ReactElement {
  return (
    <QueryView query={useRoundQuery(roundToken)} skeleton={<VotingSkeleton />}>
      {round => <RoundSections round={round} roundToken={roundToken} />}
    </QueryView>
  );
}

export function RoundScreen({route, navigation}: ScreenProps<'Round'>): ReactElement {
  const {t} = useTranslation();
  const code = roundCodeSchema.safeParse(route.params.code).data;
  const {tokens, isRestored} = useRoundTokens();
  const roundToken = tokens.find(stored => stored.code === code);

  // On iOS a swipe to the right would otherwise go back instead of voting yes.
  useEffect(() => navigation.setOptions({fullScreenGestureEnabled: false}), [navigation]);
  if (!code) {
    return <NotFoundScreen />;
  }
  return (
    <Screen isNarrow title={t('rounds.title')} offlineMessage={t('rounds.offline')}>
      <ScreenScroll>
        {roundToken ? (
          <JoinedRound roundToken={roundToken} />
        ) : (
          isRestored && <JoinPrompt code={code} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({winnerPoster: {alignSelf: 'center'}});
