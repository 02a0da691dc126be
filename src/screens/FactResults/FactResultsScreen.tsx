import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function FactResultsScreen(): ReactElement {
  return <Screen title="FactResults" />;
}
