import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function StudioScreen(): ReactElement {
  return <Screen title="Studio" />;
}
