import type {Account} from '@foyer/core/accounts/account';
import {getAddress} from '@foyer/core/accounts/signIn';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Portrait} from '../../components/Portrait';
import {Section} from '../../components/Section';
import {formatPlanStatus} from '../../i18n/formatPlan';
import {openPaywall} from '../../navigation/rootNavigation';
import {DisplayNameSheet} from './DisplayNameSheet';

export function MemberSection({account}: {account: Account}): ReactElement {
  const {t} = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Section>
      <Card>
        <ListRow
          label={account.displayName}
          detail={getAddress(account)}
          leading={<Portrait name={account.displayName} size={56} />}
          trailing={
            <IconButton
              icon="pencil-outline"
              label={t('account.profile.editName')}
              onPress={() => setIsEditingName(true)}
            />
          }
        />
        <ListRow
          icon="ticket-confirmation-outline"
          label={t('account.plan.title')}
          detail={formatPlanStatus(account)}
          color={account.entitlement === 'lapsed' ? 'warning' : undefined}
          onPress={openPaywall}
        />
      </Card>
      <DisplayNameSheet
        displayName={account.displayName}
        isVisible={isEditingName}
        onDismiss={() => setIsEditingName(false)}
      />
    </Section>
  );
}
