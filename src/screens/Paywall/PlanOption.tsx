import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Plan} from '../../services/billing';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

export const PLAN_OPTION_HEIGHT = 60;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress(): void;
}

export function PlanOption({plan, isSelected, onPress}: PlanOptionProps): ReactElement {
  const {t} = useTranslation();
  const name = t(`account.paywall.${plan.period}.name`);
  const price = t(`account.paywall.${plan.period}.price`, {price: plan.price});
  return (
    <Touchable
      role="radio"
      label={`${name}, ${price}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? 'link' : 'textMuted'}
      />
      <Text variant="heading">{name}</Text>
      <Text variant="strong" align="right" style={styles.price}>
        {price}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...glassSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_OPTION_HEIGHT,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  selected: {borderColor: colors.link},
  price: {flex: 1},
});
