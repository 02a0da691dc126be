import {isUpcoming, type TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useToday} from '../../hooks/clock';
import {useLibraryTitle} from '../../hooks/library';
import {rateTitle} from '../../services/tracking';
import {RatingInput} from './RatingInput';

interface TitleRatingProps {
  title: TitleCard;
  /** Runs before the rating is saved. */
  onRate?(): void;
}

/** The user's rating of a title. An unreleased title cannot be rated. */
export function TitleRating({title, onRate}: TitleRatingProps): ReactElement | null {
  const {rating} = useLibraryTitle(title).trackState.fields;
  const today = useToday();
  if (rating === null && isUpcoming(title, today)) {
    return null;
  }
  return (
    <RatingInput
      value={rating}
      onChange={value => {
        onRate?.();
        rateTitle(title, value);
      }}
    />
  );
}
