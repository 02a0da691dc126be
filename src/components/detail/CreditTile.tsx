import type {CreditedPerson} from '@foyer/core/catalogue/people';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {formatCreditLines} from '../../i18n/credits';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {PersonTile} from './PersonTile';

const MAX_SEEN_COUNTS = {column: 1, row: 3};

interface CreditTileProps {
  person: CreditedPerson;
  title: TitlePage;
  layout: 'column' | 'row';
}

/** A person's part in `title`, with the other titles in which the user has seen them. */
export function CreditTile({person, title, layout}: CreditTileProps): ReactElement {
  const navigation = useStackNavigation();
  const {personId} = person;
  return (
    <PersonTile
      name={person.name}
      portraitUrl={person.portraitUrl}
      layout={layout}
      onPress={personId ? () => navigation.push('Person', {id: personId}) : undefined}
      {...formatCreditLines(person, title, MAX_SEEN_COUNTS[layout])}
    />
  );
}
