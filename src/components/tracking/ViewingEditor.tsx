import {toLocalDay} from '@foyer/core/dates';
import type {DiaryItem} from '@foyer/core/library/diary';
import {type Viewing, viewingSchema} from '@foyer/core/library/records';
import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {deleteViewing, updateViewing} from '../../services/tracking';
import {useViewingEditor} from '../../store/viewingEditor';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {ViewingFields} from './ViewingFields';

type Confirmation = 'delete' | 'discard';

const closeEditor = (): void => useViewingEditor.setState({isVisible: false});

function ViewingSheet({item, isVisible}: {item: DiaryItem; isVisible: boolean}): ReactElement {
  const {t} = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const {watchedOn, rating, note} = item.entry.fields;
  const {
    control,
    handleSubmit,
    setError,
    formState: {isDirty},
  } = useForm<Viewing>({
    resolver: zodResolver(viewingSchema),
    defaultValues: {watchedOn, rating, note: note ?? ''},
  });

  const saveViewing = (viewing: Viewing): void => {
    // An unchanged date is accepted: it can be tomorrow's after travel across time zones.
    const newDay = viewing.watchedOn === watchedOn ? null : viewing.watchedOn;
    if (newDay && newDay > toLocalDay(new Date())) {
      setError('watchedOn', {message: t('library.editor.futureDate')});
      return;
    }
    closeEditor();
    updateViewing(item, {...viewing, note: viewing.note || null});
  };

  const requestConfirmation = (action: Confirmation): void => {
    setConfirmation(action);
    AccessibilityInfo.announceForAccessibility(t(`library.editor.${action}.question`));
  };

  const handleConfirm = (): void => {
    closeEditor();
    if (confirmation === 'delete') {
      deleteViewing(item);
    }
  };

  const footer = confirmation ? (
    <>
      <Text role="alert" variant="strong" align="center">
        {t(`library.editor.${confirmation}.question`)}
      </Text>
      <ButtonRow>
        <Button
          label={t('library.editor.keepEditing')}
          onPress={() => setConfirmation(undefined)}
        />
        <Button
          variant="danger"
          label={t(`library.editor.${confirmation}.confirm`)}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </>
  ) : (
    <ButtonRow>
      <Button
        variant="danger"
        label={t('library.editor.delete.label')}
        onPress={() => requestConfirmation('delete')}
      />
      <Button
        variant="primary"
        label={t('common.save')}
        onPress={() => handleSubmit(saveViewing)()}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={item.card.name}
      isVisible={isVisible}
      onDismiss={isDirty ? () => requestConfirmation('discard') : closeEditor}
      footer={footer}>
      <ViewingFields control={control} initialDay={watchedOn} />
    </Sheet>
  );
}

/** Edits or deletes a diary entry. It asks for confirmation inline, since sheets do not stack. */
export function ViewingEditor(): ReactElement | null {
  const {item, isVisible, openCount} = useViewingEditor();
  return item && <ViewingSheet key={openCount} item={item} isVisible={isVisible} />;
}
