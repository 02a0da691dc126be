import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from '../Text';

export function ErrorText({message}: {message?: string | null}): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}
