import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {glassSurface, radii, spacing} from '../../styles/theme';
import {type Action, Button} from '../Button';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

/** An empty or failed state: what happened, and what to do next. */
export function MessageState({icon, title, message, action}: MessageStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.arch}>
        <Icon name={icon} size={30} color="link" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  arch: {
    ...glassSurface,
    width: 68,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    paddingTop: spacing.sm,
    borderRadius: radii.sm,
    borderTopLeftRadius: 34,
    borderTopRightRadius: 34,
  },
  message: {maxWidth: 360},
  action: {marginTop: spacing.md},
});
