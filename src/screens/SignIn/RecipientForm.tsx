import {TRIAL_DAY_COUNT} from '@foyer/core/accounts/account';
import {type Recipient, recipientSchema} from '@foyer/core/accounts/signIn';
import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useHasSmsSignIn, useSendCodeMutation} from '../../hooks/signIn';
import {getErrorMessage} from '../../services/api';

const INPUT_PROPS = {
  email: {inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com'},
  phoneNumber: {inputMode: 'tel', autoComplete: 'tel', placeholder: '+1 202 555 0123'},
} as const;

interface RecipientFormProps {
  initialRecipient: Recipient;
  onCodeSent(recipient: Recipient): void;
}

export function RecipientForm({initialRecipient, onCodeSent}: RecipientFormProps): ReactElement {
  const {t} = useTranslation();
  const hasSms = useHasSmsSignIn();
  const sendCode = useSendCodeMutation();
  const [fieldName, setFieldName] = useState<keyof Recipient>(
    initialRecipient.phoneNumber ? 'phoneNumber' : 'email',
  );
  const otherFieldName = fieldName === 'email' ? 'phoneNumber' : 'email';
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(recipientSchema),
    shouldUnregister: true,
  });

  const submitForm = handleSubmit(recipient =>
    sendCode.mutate(recipient, {
      onSuccess: () => onCodeSent(recipient),
      onError: error => setError(fieldName, {message: getErrorMessage(error)}),
    }),
  );

  return (
    <>
      <Section>
        <Text variant="display">{t('account.signIn.headline')}</Text>
        <Text color="textSecondary">{t('account.signIn.intro', {count: TRIAL_DAY_COUNT})}</Text>
      </Section>
      <Section>
        <Controller
          key={fieldName}
          name={fieldName}
          control={control}
          defaultValue={initialRecipient[fieldName] ?? ''}
          render={({field, fieldState}) => (
            <TextField
              {...INPUT_PROPS[fieldName]}
              label={t(`account.signIn.${fieldName}.label`)}
              value={field.value}
              error={fieldState.error?.message}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onChangeText={field.onChange}
              onSubmitEditing={sendCode.isPending ? undefined : submitForm}
            />
          )}
        />
        <Button
          variant="primary"
          label={t('account.signIn.sendCode')}
          isLoading={sendCode.isPending}
          onPress={submitForm}
        />
        {hasSms && (
          <Button
            variant="link"
            label={t(`account.signIn.${otherFieldName}.select`)}
            onPress={() => setFieldName(otherFieldName)}
          />
        )}
      </Section>
    </>
  );
}
