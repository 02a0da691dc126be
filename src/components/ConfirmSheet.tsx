import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {ErrorText} from './forms/ErrorText';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'isVisible' | 'onDismiss'> {
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  error?: string;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  isLoading,
  error,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          <Button label={t('common.cancel')} onPress={sheetProps.onDismiss} />
        </>
      }>
      <Text color="textSecondary">{message}</Text>
      <ErrorText message={error} />
    </Sheet>
  );
}
