import {accountChangesSchema} from '@foyer/core/accounts/account';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useUpdateAccountMutation} from '../../hooks/account';
import {getErrorMessage} from '../../services/api';

interface DisplayNameSheetProps {
  displayName: string;
  isVisible: boolean;
  onDismiss(): void;
}

export function DisplayNameSheet({
  displayName,
  ...sheetProps
}: DisplayNameSheetProps): ReactElement {
  const {t} = useTranslation();
  const updateAccount = useUpdateAccountMutation();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(accountChangesSchema),
    values: {displayName},
  });
  const {field, fieldState} = useController({control, name: 'displayName'});

  const submitForm = handleSubmit(changes =>
    updateAccount.mutate(changes, {
      onSuccess: sheetProps.onDismiss,
      onError: error => setError('displayName', {message: getErrorMessage(error)}),
    }),
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('account.profile.editName')}
      footer={
        <Button
          variant="primary"
          label={t('common.save')}
          isLoading={updateAccount.isPending}
          onPress={submitForm}
        />
      }>
      <TextField
        label={t('account.profile.displayName')}
        value={field.value}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      <Text variant="detail" color="textSecondary">
        {t('account.profile.displayNameHint')}
      </Text>
    </Sheet>
  );
}
