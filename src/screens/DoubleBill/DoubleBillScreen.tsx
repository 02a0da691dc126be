import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function DoubleBillScreen(): ReactElement {
  return <Screen title="DoubleBill" />;
}
