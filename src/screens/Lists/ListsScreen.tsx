import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ListsScreen(): ReactElement {
  return <Screen title="Lists" />;
}
