import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {runAsMember} from '../../services/memberActions';
import {useAddToList} from '../../store/addToList';
import {ActionTile} from '../ActionTile';

export function AddToListTile({title}: {title: TitleCard}): ReactElement {
  const {t} = useTranslation();
  return (
    <ActionTile
      icon="playlist-plus"
      label={t('lists.addToList')}
      onPress={() => runAsMember(() => useAddToList.setState({titleId: title.id, isVisible: true}))}
    />
  );
}
