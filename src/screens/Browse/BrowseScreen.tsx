import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function BrowseScreen(): ReactElement {
  return <Screen title="Browse" />;
}
