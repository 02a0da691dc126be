import type {Account} from '@foyer/core/accounts/account';
import {toLocalDay} from '@foyer/core/dates';
import {t} from 'i18next';
import {formatDate} from './format';

export function formatPlanStatus({entitlement, trialDaysLeft, paidUntil}: Account): string {
  if (entitlement === 'trial') {
    return t('account.plan.trial', {count: trialDaysLeft});
  }
  if (!paidUntil) {
    return t('account.plan.trialEnded');
  }
  return entitlement === 'active'
    ? t('account.plan.active', {date: formatDate(toLocalDay(new Date(paidUntil)))})
    : t('account.plan.subscriptionEnded');
}
