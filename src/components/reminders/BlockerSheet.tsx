import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openProfile} from '../../navigation/rootNavigation';
import {showError} from '../../services/notices';
import {getPlatform} from '../../services/platform';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import type {ReminderBlocker} from './useReminderToggle';

interface BlockerSheetProps {
  blocker: ReminderBlocker;
  onDismiss(): void;
}

/** Explains why a reminder was not set, and leads to the setting that allows it. */
export function BlockerSheet({blocker, onDismiss}: BlockerSheetProps): ReactElement {
  const {t} = useTranslation();
  const openSetting = (): void => {
    onDismiss();
    if (blocker === 'permissionDenied') {
      getPlatform().openSettings().catch(showError);
    } else {
      openProfile();
    }
  };
  return (
    <Sheet
      isVisible
      title={t(`reminders.blockers.${blocker}.title`)}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="primary"
          label={t(`reminders.blockers.${blocker}.action`)}
          onPress={openSetting}
        />
      }>
      <Text color="textSecondary">{t(`reminders.blockers.${blocker}.message`)}</Text>
    </Sheet>
  );
}
