import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ComingSoonScreen(): ReactElement {
  return <Screen title="ComingSoon" />;
}
