import type {DiaryItem} from '@foyer/core/library/diary';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {TitleRow} from '../../components/titles/TitleRow';
import {describeViewing, formatViewingDate} from '../../components/tracking/formatViewing';
import {Stars} from '../../components/tracking/Stars';
import {joinDetails} from '../../i18n/format';
import {openViewingEditor} from '../../services/tracking';

export const DiaryRow = memo(function DiaryRow({card, entry}: DiaryItem): ReactElement {
  const {t} = useTranslation();
  const {rating, note} = entry.fields;
  return (
    <TitleRow
      title={card}
      details={formatViewingDate(entry.fields)}
      trailing={
        <IconButton
          icon="pencil-outline"
          color="textSecondary"
          label={joinDetails([t('library.editor.open'), card.name, describeViewing(entry.fields)])}
          onPress={() => openViewingEditor(card, entry.entryId)}
        />
      }>
      {rating !== null && <Stars rating={rating} />}
      {note ? (
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </TitleRow>
  );
});
