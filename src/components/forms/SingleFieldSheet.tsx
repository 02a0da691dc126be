import type {ReactElement} from 'react';
import {Sheet, type SheetProps} from '../Sheet';
import {SingleFieldForm, type SingleFieldFormProps} from './SingleFieldForm';

type SingleFieldSheetProps = SingleFieldFormProps &
  Pick<SheetProps, 'title' | 'isVisible' | 'onDismiss'>;

/** A sheet that asks for one text value. */
export function SingleFieldSheet({
  title,
  isVisible,
  onDismiss,
  children,
  ...formProps
}: SingleFieldSheetProps): ReactElement {
  return (
    <Sheet title={title} isVisible={isVisible} onDismiss={onDismiss}>
      {children}
      <SingleFieldForm autoFocus submitVariant="primary" {...formProps} />
    </Sheet>
  );
}
