import type {ImportCounts, ImportReport} from '@foyer/core/imports/report';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatNumber} from '../../i18n/format';

const COUNT_ICONS: [keyof ImportCounts, IconName][] = [
  ['viewings', 'calendar-check-outline'],
  ['undatedViewings', 'eye-outline'],
  ['notes', 'note-text-outline'],
  ['ratings', 'star-outline'],
  ['onWatchlist', 'bookmark-outline'],
  ['favorite', 'heart-outline'],
  ['following', 'television-play'],
  ['episodes', 'check-all'],
];

export function AddedCounts({report}: {report: ImportReport}): ReactElement {
  const {t} = useTranslation();
  const {added, skippedRowCount, pendingRowCount} = report;
  const nonZeroCounts = COUNT_ICONS.filter(([name]) => added[name] > 0);
  return (
    <Card>
      {nonZeroCounts.length === 0 && <Text variant="strong">{t('imports.nothingNew')}</Text>}
      {nonZeroCounts.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(`imports.added.${name}`)}
          trailing={<Text variant="heading">{formatNumber(added[name])}</Text>}
        />
      ))}
      {pendingRowCount > 0 && (
        <Text variant="detail" color="textSecondary">
          {t('imports.pending', {count: pendingRowCount})}
        </Text>
      )}
      {skippedRowCount > 0 && (
        <Text variant="detail" color="textMuted">
          {t('imports.skipped', {count: skippedRowCount})}
        </Text>
      )}
      {report.unmatched.length > 0 && (
        <Text variant="detail" color="warning">
          {t('imports.unmatched.below', {count: report.unmatched.length})}
        </Text>
      )}
    </Card>
  );
}
