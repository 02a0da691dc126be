import type {RoundTitle} from '@foyer/core/rounds/round';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {ScoreLabel} from '../../components/titles/ScoreLabel';
import {useAnnouncement} from '../../hooks/announcement';
import {formatTitleDetails, joinDetails} from '../../i18n/format';
import {spacing} from '../../styles/theme';

export function TitleSummary({title}: {title: RoundTitle}): ReactElement {
  // A screen reader's focus stays on the vote button while the title changes.
  useAnnouncement(title.name);

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title" align="center">
        {title.name}
      </Text>
      <Text variant="detail" color="textMuted" align="center">
        {joinDetails([formatTitleDetails(title), ...title.genres.slice(0, 2)])}
      </Text>
      <ScoreLabel score={title.score} />
      <Text color="textSecondary" align="center" numberOfLines={4}>
        {title.plot}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({summary: {alignItems: 'center', gap: spacing.xs}});
