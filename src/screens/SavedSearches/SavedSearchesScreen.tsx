import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SavedSearchesScreen(): ReactElement {
  return <Screen title="SavedSearches" />;
}
