import {IMPORT_FORMATS} from '@foyer/core/imports/report';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {GuestScreen} from '../../components/states/GuestScreen';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../hooks/connection';
import {usePendingImportQuery} from '../../hooks/imports';
import {useIsSignedIn} from '../../hooks/session';
import {runAsMember} from '../../services/memberActions';
import {showError} from '../../services/notices';
import {getPlatform, type PickedFile} from '../../services/platform';
import {FileImport} from './FileImport';
import {UnmatchedSection} from './UnmatchedSection';

function FileChooser({onPick}: {onPick(file: PickedFile | null): void}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {pendingRowCount = 0, unmatched = []} = usePendingImportQuery().data ?? {};
  const pickFile = (): void => void getPlatform().files.pickFile().then(onPick, showError);

  return (
    <>
      <Section>
        <Text color="textSecondary">{t('imports.intro')}</Text>
        <Button
          variant="primary"
          icon="file-upload-outline"
          label={t('imports.chooseFile')}
          disabled={!isOnline}
          onPress={() => runAsMember(pickFile)}
        />
      </Section>
      {pendingRowCount > 0 && (
        <Section title={t('imports.pendingTitle')}>
          <Text color="textSecondary">{t('imports.pending', {count: pendingRowCount})}</Text>
        </Section>
      )}
      <UnmatchedSection rows={unmatched} />
      <Section title={t('imports.formatsTitle')}>
        <Card>
          {IMPORT_FORMATS.map(format => (
            <ListRow
              key={format}
              label={t(`imports.formats.${format}.name`)}
              detail={t(`imports.formats.${format}.files`)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

function MemberImport(): ReactElement {
  const [file, setFile] = useState<PickedFile | null>(null);
  return file ? (
    <FileImport file={file} onClose={() => setFile(null)} />
  ) : (
    <FileChooser onPick={setFile} />
  );
}

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  if (!useIsSignedIn()) {
    return <GuestScreen feature="imports" />;
  }
  return (
    <Screen isNarrow title={t('imports.title')} offlineMessage={t('imports.offline')}>
      <ScreenScroll>
        <MemberImport />
      </ScreenScroll>
    </Screen>
  );
}
