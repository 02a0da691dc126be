import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sizes} from '../styles/theme';
import {IconButton} from './IconButton';
import {ListRow} from './ListRow';
import {Portrait} from './Portrait';

interface MemberRowProps {
  name: string;
  /** Replaces `name` as the row's text. */
  label?: string;
  detail: string;
  /** Adds a remove button. */
  onRemove?(): void;
}

/** A member of a shared list or a round. */
export function MemberRow({name, label = name, detail, onRemove}: MemberRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      label={label}
      detail={detail}
      leading={<Portrait name={name} size={sizes.touchTarget} />}
      trailing={
        onRemove && (
          <IconButton
            icon="account-minus-outline"
            label={t('common.removeNamed', {name})}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
