import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {spacing} from '../../styles/theme';

interface ExpandButtonProps {
  /** The label while collapsed. */
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function ExpandButton({label, isExpanded, onChange}: ExpandButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      variant="link"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={isExpanded ? t('title.story.collapse') : label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start', marginVertical: -spacing.md}});
