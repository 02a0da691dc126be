import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function PersonScreen(): ReactElement {
  return <Screen title="Person" />;
}
