import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/forms/ErrorText';
import {MultiSelectChips} from '../../components/forms/MultiSelectChips';
import {createOptions} from '../../components/forms/options';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {usePreferences, useUpdatePreferencesMutation} from '../../hooks/preferences';
import {getErrorMessage} from '../../services/api';

interface PreferenceListRowProps {
  name: 'prefGenres' | 'prefLanguages';
  icon: IconName;
  options: readonly string[];
}

/** Shows a multiple-choice preference, and opens a sheet to edit it. */
export function PreferenceListRow({name, icon, options}: PreferenceListRowProps): ReactElement {
  const {t} = useTranslation();
  const savedValues: string[] = usePreferences()[name];
  const updatePreferences = useUpdatePreferencesMutation();
  const [isEditing, setIsEditing] = useState(false);
  const [draftValues, setDraftValues] = useState(savedValues);
  const title = t(`account.preferences.${name}.title`);

  const openSheet = (): void => {
    updatePreferences.reset();
    setDraftValues(savedValues);
    setIsEditing(true);
  };
  const closeSheet = (): void => setIsEditing(false);

  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        detail={savedValues.join(', ') || t(`account.preferences.${name}.all`)}
        onPress={openSheet}
      />
      <Sheet
        title={title}
        isVisible={isEditing}
        onDismiss={closeSheet}
        footer={
          <>
            <ErrorText
              message={updatePreferences.error && getErrorMessage(updatePreferences.error)}
            />
            <Button
              variant="primary"
              label={t('common.save')}
              isLoading={updatePreferences.isPending}
              onPress={() =>
                updatePreferences.mutate({[name]: draftValues}, {onSuccess: closeSheet})
              }
            />
          </>
        }>
        <Text variant="detail" color="textSecondary">
          {t('account.preferences.scope')}
        </Text>
        <MultiSelectChips
          options={createOptions(options)}
          values={draftValues}
          emptyLabel={t(`account.preferences.${name}.all`)}
          onChange={setDraftValues}
        />
      </Sheet>
    </>
  );
}
