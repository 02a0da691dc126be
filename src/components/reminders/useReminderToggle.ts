import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {hasDayPrecision} from '@foyer/core/dates';
import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {useState} from 'react';
import {saveReminder, useRemindersQuery} from '../../hooks/reminders';
import {formatDate} from '../../i18n/format';
import {runAsMember} from '../../services/memberActions';
import {showNotice} from '../../services/notices';
import {getPlatform} from '../../services/platform';
import {useSession} from '../../store/session';

/** Why a reminder could not reach the member. */
export type ReminderBlocker = 'notificationsDisabled' | 'permissionDenied';

interface ReminderToggle {
  isSet: boolean;
  isSaving: boolean;
  blocker: ReminderBlocker | null;
  toggle(): void;
  dismissBlocker(): void;
}

async function findBlocker(): Promise<ReminderBlocker | null> {
  const {notifier} = getPlatform();
  if (useSession.getState().account?.notificationsEnabled === false) {
    return 'notificationsDisabled';
  }
  return notifier && !(await notifier.requestPermission()) ? 'permissionDenied' : null;
}

function formatConfirmation({releaseDate}: TitleCard): string {
  return releaseDate && hasDayPrecision(releaseDate)
    ? t('reminders.confirmation', {date: formatDate(releaseDate)})
    : t('reminders.undatedConfirmation');
}

export function useReminderToggle(title: TitleCard): ReminderToggle {
  const [blocker, setBlocker] = useState<ReminderBlocker | null>(null);
  const isSet = useRemindersQuery().data?.some(({titleId}) => titleId === title.id) ?? false;

  const {mutate, isPending} = useMutation({
    mutationFn: async (shouldSet: boolean) => {
      const foundBlocker = shouldSet ? await findBlocker() : null;
      if (foundBlocker) {
        setBlocker(foundBlocker);
        return;
      }
      await saveReminder(title.id, shouldSet);
      showNotice(shouldSet ? formatConfirmation(title) : t('reminders.cancelled'));
    },
  });

  return {
    isSet,
    isSaving: isPending,
    blocker,
    toggle: () => runAsMember(() => mutate(!isSet)),
    dismissBlocker: () => setBlocker(null),
  };
}
