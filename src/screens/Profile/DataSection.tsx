import type {ExportFormat} from '@foyer/core/accounts/export';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useExportMutation} from '../../hooks/account';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {showNotice} from '../../services/notices';
import {colors} from '../../styles/theme';

function ExportRow({format, icon}: {format: ExportFormat; icon: IconName}): ReactElement {
  const {t} = useTranslation();
  const {mutate, isPending} = useExportMutation();
  const exportData = (): void =>
    mutate(format, {onSuccess: isSaved => isSaved && showNotice(t('account.data.exported'))});

  return (
    <ListRow
      icon={icon}
      label={t(`account.data.${format}.label`)}
      detail={t(isPending ? 'account.data.exporting' : `account.data.${format}.detail`)}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Icon name="tray-arrow-down" color="textMuted" />
        )
      }
      onPress={isPending ? undefined : exportData}
    />
  );
}

export function DataSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section title={t('account.data.title')}>
      <Card>
        <ListRow
          icon="file-import-outline"
          label={t('imports.title')}
          detail={t('account.data.importDetail')}
          onPress={() => navigation.push('Import')}
        />
        <ExportRow format="json" icon="code-json" />
        <ExportRow format="csv" icon="table" />
      </Card>
    </Section>
  );
}
