import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Viewing} from '@foyer/core/library/records';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLibraryTitle} from '../../hooks/library';
import {useIsLapsed} from '../../hooks/session';
import {joinDetails} from '../../i18n/format';
import {openViewingEditor} from '../../services/tracking';
import {colors, spacing} from '../../styles/theme';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Section} from '../Section';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {describeViewing, formatViewingDate} from './formatViewing';
import {Stars} from './Stars';

const COLLAPSED_COUNT = 3;
const COLLAPSED_NOTE_LINES = 4;

interface ViewingRowProps {
  viewing: Viewing;
  hasDivider: boolean;
  onPress(): void;
}

function ViewingRow({viewing, hasDivider, onPress}: ViewingRowProps): ReactElement {
  const {t} = useTranslation();
  // A lapsed member cannot open the editor, which is where a long note is otherwise read.
  const isLapsed = useIsLapsed();
  const date = formatViewingDate(viewing);
  return (
    <Touchable
      label={joinDetails([t('library.editor.open'), date, describeViewing(viewing)])}
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.header}>
        <Icon name="calendar-check" color="success" />
        <View style={styles.summary}>
          <Text variant="strong">{date}</Text>
          {viewing.rating !== null && <Stars rating={viewing.rating} />}
        </View>
        <Icon name="pencil-outline" size={18} color="textMuted" />
      </View>
      {viewing.note ? (
        <Text
          variant="detail"
          color="textSecondary"
          numberOfLines={isLapsed ? undefined : COLLAPSED_NOTE_LINES}>
          {viewing.note}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function PastViewings({title}: {title: TitleCard}): ReactElement | null {
  const {t} = useTranslation();
  const {viewings} = useLibraryTitle(title);
  const [isExpanded, setIsExpanded] = useState(false);
  if (viewings.length === 0) {
    return null;
  }
  const shownViewings = isExpanded ? viewings : viewings.slice(0, COLLAPSED_COUNT);
  const expandAction = {label: t('common.seeAll'), onPress: () => setIsExpanded(true)};
  return (
    <Section
      title={t('library.pastViewings')}
      action={shownViewings.length < viewings.length ? expandAction : undefined}>
      <Card style={styles.card}>
        {shownViewings.map((entry, index) => (
          <ViewingRow
            key={entry.entryId}
            viewing={entry.fields}
            hasDivider={index > 0}
            onPress={() => openViewingEditor(title, entry.entryId)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: spacing.xxs},
  row: {gap: spacing.sm, paddingVertical: 14},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
