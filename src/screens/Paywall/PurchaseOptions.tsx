import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/forms/ErrorText';
import {QueryView} from '../../components/states/QueryView';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {Text} from '../../components/Text';
import {usePlansQuery, useStoreMutation} from '../../hooks/billing';
import {useIsOnline} from '../../hooks/connection';
import {RequestError} from '../../services/api';
import type {Billing} from '../../services/billing';
import {radii, spacing} from '../../styles/theme';
import {PLAN_OPTION_HEIGHT, PlanOption} from './PlanOption';

export function PurchaseOptions({billing}: {billing: Billing}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const plansQuery = usePlansQuery(billing);
  const purchase = useStoreMutation((id: string) => billing.purchase(id));
  const restore = useStoreMutation(() => billing.restore());
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const planId = selectedPlanId ?? plansQuery.data?.[0]?.id;
  const isDisabled = !isOnline || purchase.isPending || restore.isPending;

  const showStoreError = (error: Error): void =>
    setErrorMessage(
      error instanceof RequestError ? error.message : t('account.paywall.storeError'),
    );

  const purchasePlan = (id: string): void => {
    setErrorMessage(undefined);
    purchase.mutate(id, {onError: showStoreError});
  };

  const restorePurchases = (): void => {
    setErrorMessage(undefined);
    restore.mutate(undefined, {
      onSuccess: isSubscribed =>
        !isSubscribed && setErrorMessage(t('account.paywall.nothingToRestore')),
      onError: showStoreError,
    });
  };

  return (
    <>
      <QueryView
        query={plansQuery}
        skeleton={
          <Skeleton style={styles.plans}>
            <SkeletonBlock height={PLAN_OPTION_HEIGHT} radius={radii.lg} />
            <SkeletonBlock height={PLAN_OPTION_HEIGHT} radius={radii.lg} />
          </Skeleton>
        }>
        {plans => (
          <View role="radiogroup" aria-label={t('account.plan.title')} style={styles.plans}>
            {plans.map(plan => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan.id === planId}
                onPress={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
        )}
      </QueryView>
      <ErrorText message={errorMessage} />
      {planId !== undefined && (
        <Button
          variant="primary"
          label={t('account.paywall.subscribe')}
          disabled={isDisabled}
          isLoading={purchase.isPending}
          onPress={() => purchasePlan(planId)}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('account.paywall.terms')}
      </Text>
      <Button
        variant="link"
        label={t('account.paywall.restore')}
        disabled={isDisabled}
        isLoading={restore.isPending}
        onPress={restorePurchases}
      />
    </>
  );
}

const styles = StyleSheet.create({plans: {gap: spacing.sm, paddingHorizontal: 0}});
