import type {ReactElement} from 'react';
import {useAnnouncement} from '../../hooks/announcement';
import {Text} from '../Text';

export function ErrorText({message}: {message?: string | null}): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}
