import {isUpcoming, type TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/clock';
import {ActionTile} from '../ActionTile';
import {BlockerSheet} from './BlockerSheet';
import {useReminderToggle} from './useReminderToggle';

export function RemindMeTile({title}: {title: TitleCard}): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();
  const {isSet, isSaving, blocker, toggle, dismissBlocker} = useReminderToggle(title);
  if (!isUpcoming(title, today)) {
    return null;
  }
  return (
    <>
      <ActionTile
        icon={isSet ? 'bell-check' : 'bell-outline'}
        activeColor={isSet ? 'cyan' : undefined}
        label={t(isSet ? 'reminders.reminderSet' : 'reminders.remindMe')}
        disabled={isSaving}
        onPress={toggle}
      />
      {blocker && <BlockerSheet blocker={blocker} onDismiss={dismissBlocker} />}
    </>
  );
}
