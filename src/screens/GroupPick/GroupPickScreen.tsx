import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function GroupPickScreen(): ReactElement {
  return <Screen title="GroupPick" />;
}
