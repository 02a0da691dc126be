import type {UnmatchedRow} from '@foyer/core/imports/report';
import {formatUnmatchedCsv} from '@foyer/core/imports/unmatchedCsv';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showError, showNotice} from '../../services/notices';
import {getPlatform} from '../../services/platform';
import {formatRowName} from './formatRowName';

const VISIBLE_ROW_COUNT = 20;

export function UnmatchedSection({rows}: {rows: UnmatchedRow[]}): ReactElement | null {
  const {t} = useTranslation();
  if (rows.length === 0) {
    return null;
  }

  const saveRows = async (): Promise<void> => {
    const bytes = new TextEncoder().encode(formatUnmatchedCsv(rows));
    if (
      await getPlatform().files.saveFile({name: 'foyer-unmatched.csv', mimeType: 'text/csv', bytes})
    ) {
      showNotice(t('imports.unmatched.saved'));
    }
  };

  return (
    <Section
      title={t('imports.unmatched.title', {count: rows.length})}
      subtitle={t('imports.unmatched.subtitle')}>
      <Button
        icon="tray-arrow-down"
        label={t('imports.unmatched.save')}
        onPress={() => saveRows().catch(showError)}
      />
      {rows.slice(0, VISIBLE_ROW_COUNT).map((row, index) => (
        <ListRow key={index} label={formatRowName(row)} detail={row.message} />
      ))}
      {rows.length > VISIBLE_ROW_COUNT && (
        <Text color="textMuted">
          {t('imports.unmatched.more', {count: rows.length - VISIBLE_ROW_COUNT})}
        </Text>
      )}
    </Section>
  );
}
