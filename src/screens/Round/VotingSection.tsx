import type {Round} from '@foyer/core/rounds/round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Text} from '../../components/Text';
import {Poster} from '../../components/titles/Poster';
import {useIsOnline} from '../../hooks/connection';
import {usePendingVoteIds, useVoteMutation} from '../../hooks/rounds';
import {usePaneWidth} from '../../navigation/layout';
import type {RoundToken} from '../../store/roundTokens';
import {sizes, spacing} from '../../styles/theme';
import {SwipeCard} from './SwipeCard';
import {TitleSummary} from './TitleSummary';

const VOTE_BUTTON_SIZE = 56;
const MAX_POSTER_HEIGHT_FRACTION = 0.4;

export interface RoundSectionProps {
  round: Round;
  roundToken: RoundToken;
}

export function usePosterWidth(): number {
  const widthBetweenButtons = usePaneWidth() - 2 * (sizes.gutter + VOTE_BUTTON_SIZE + spacing.md);
  const maxHeight = useWindowDimensions().height * MAX_POSTER_HEIGHT_FRACTION;
  return Math.round(Math.min(widthBetweenButtons, maxHeight * sizes.posterAspectRatio));
}

export function VotingSkeleton(): ReactElement {
  const width = usePosterWidth();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={width} height={width / sizes.posterAspectRatio} />
      <SkeletonBlock width="50%" height={24} />
    </Skeleton>
  );
}

export function VotingSection({round, roundToken}: RoundSectionProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const posterWidth = usePosterWidth();
  const vote = useVoteMutation(roundToken);
  const pendingIds = usePendingVoteIds(round.code);
  const [title, followingTitle] = round.nextTitles.filter(({id}) => !pendingIds.includes(id));

  if (round.nextTitles.length === 0) {
    const isAlone = round.participants.length === 1;
    return (
      <MessageState
        icon="timer-sand"
        title={t('rounds.waitingTitle')}
        message={t(isAlone ? 'rounds.aloneMessage' : 'rounds.waitingMessage')}
      />
    );
  }
  if (!title) {
    return <VotingSkeleton />;
  }

  const castVote = (yes: boolean): void => vote.mutate({titleId: title.id, yes});
  return (
    <Section>
      <Text variant="label" color="textMuted" align="center">
        {t('rounds.progress', {
          position: round.stack.indexOf(title.id) + 1,
          total: round.stack.length,
        })}
      </Text>
      <View style={styles.row}>
        <IconButton
          icon="thumb-down-outline"
          color="danger"
          label={t('rounds.no')}
          disabled={!isOnline}
          onPress={() => castVote(false)}
          style={styles.voteButton}
        />
        <View style={styles.cards}>
          {followingTitle && (
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Poster title={followingTitle} width={posterWidth} />
            </View>
          )}
          {/* The key also changes with each vote, so a card whose vote fails is centered again. */}
          <SwipeCard
            key={`${title.id}:${vote.submittedAt}`}
            isEnabled={isOnline}
            onSwipe={castVote}>
            <Poster title={title} width={posterWidth} />
          </SwipeCard>
        </View>
        <IconButton
          icon="thumb-up-outline"
          color="success"
          label={t('rounds.yes')}
          disabled={!isOnline}
          onPress={() => castVote(true)}
          style={styles.voteButton}
        />
      </View>
      <TitleSummary title={title} />
    </Section>
  );
}

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md},
  cards: {zIndex: 1},
  voteButton: {width: VOTE_BUTTON_SIZE, height: VOTE_BUTTON_SIZE},
});
