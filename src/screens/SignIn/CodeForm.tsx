import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeEntrySchema,
  getAddress,
  type Recipient,
} from '@foyer/core/accounts/signIn';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useSendCodeMutation, useSignInMutation} from '../../hooks/signIn';
import {getErrorMessage} from '../../services/api';
import {showNotice} from '../../services/notices';
import {fonts, spacing, typography} from '../../styles/theme';

interface CodeFormProps {
  recipient: Recipient;
  onChangeRecipient(): void;
  onSignedIn(): void;
}

export function CodeForm({recipient, onChangeRecipient, onSignedIn}: CodeFormProps): ReactElement {
  const {t} = useTranslation();
  const signIn = useSignInMutation();
  const sendCode = useSendCodeMutation();
  const {control, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(codeEntrySchema),
    defaultValues: {code: ''},
  });
  const {field, fieldState} = useController({control, name: 'code'});
  const addressKind = recipient.email ? 'email' : 'phoneNumber';

  const showFieldError = (error: Error): void =>
    setError('code', {message: getErrorMessage(error)});

  const submitForm = handleSubmit(({code}) =>
    signIn.mutate({...recipient, code}, {onSuccess: onSignedIn, onError: showFieldError}),
  );

  const resendCode = (): void =>
    sendCode.mutate(recipient, {
      onSuccess: () => {
        reset();
        showNotice(t('account.signIn.codeResent'));
      },
      onError: showFieldError,
    });

  return (
    <>
      <Section>
        <Text variant="display">{t(`account.signIn.${addressKind}.sent`)}</Text>
        <Text color="textSecondary">
          {t('account.signIn.codeSent', {
            address: getAddress(recipient),
            minutes: CODE_LIFETIME_MINUTES,
          })}
        </Text>
      </Section>
      <Section>
        <TextField
          label={t('account.signIn.codeLabel', {length: CODE_LENGTH})}
          value={field.value}
          error={fieldState.error?.message}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
          onChangeText={text => field.onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onSubmitEditing={signIn.isPending ? undefined : submitForm}
        />
        <Button
          variant="primary"
          label={t('common.continue')}
          isLoading={signIn.isPending}
          onPress={submitForm}
        />
        <Button
          variant="link"
          label={t('account.signIn.resendCode')}
          isLoading={sendCode.isPending}
          onPress={resendCode}
        />
        <Button
          variant="link"
          label={t(`account.signIn.${addressKind}.change`)}
          onPress={onChangeRecipient}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semiBold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
