import {type Account, accountChangesSchema} from '@foyer/core/accounts/account';
import {getAddress} from '@foyer/core/accounts/signIn';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SingleFieldSheet} from '../../components/forms/SingleFieldSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Portrait} from '../../components/Portrait';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useUpdateAccountMutation} from '../../hooks/account';
import {formatPlanStatus} from '../../i18n/formatPlan';
import {openPaywall} from '../../navigation/rootNavigation';

export function MemberSection({account}: {account: Account}): ReactElement {
  const {t} = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
  const updateAccount = useUpdateAccountMutation();
  const closeSheet = (): void => setIsEditingName(false);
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
      <SingleFieldSheet
        title={t('account.profile.editName')}
        isVisible={isEditingName}
        onDismiss={closeSheet}
        label={t('account.profile.displayName')}
        defaultValue={account.displayName}
        autoCapitalize="words"
        autoComplete="name"
        schema={accountChangesSchema.shape.displayName.unwrap()}
        submitLabel={t('common.save')}
        onSubmit={displayName => updateAccount.mutateAsync({displayName}).then(closeSheet)}>
        <Text variant="detail" color="textSecondary">
          {t('account.profile.displayNameHint')}
        </Text>
      </SingleFieldSheet>
    </Section>
  );
}
