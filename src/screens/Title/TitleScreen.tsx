import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function TitleScreen(): ReactElement {
  return <Screen title="Title" />;
}
