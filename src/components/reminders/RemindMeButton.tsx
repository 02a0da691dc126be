import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../../styles/theme';
import {IconButton} from '../IconButton';
import {BlockerSheet} from './BlockerSheet';
import {useReminderToggle} from './useReminderToggle';

/** A bell that toggles the reminder for an unreleased `title`. */
export function RemindMeButton({title}: {title: TitleCard}): ReactElement {
  const {t} = useTranslation();
  const {isSet, isSaving, blocker, toggle, dismissBlocker} = useReminderToggle(title);
  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isSet}
        icon={isSet ? 'bell-check' : 'bell-outline'}
        color={isSet ? 'textOnAccent' : 'text'}
        label={t('reminders.remindMeOf', {name: title.name})}
        disabled={isSaving}
        onPress={toggle}
        style={isSet && styles.active}
      />
      {blocker && <BlockerSheet blocker={blocker} onDismiss={dismissBlocker} />}
    </>
  );
}

const styles = StyleSheet.create({active: {backgroundColor: colors.cyan}});
