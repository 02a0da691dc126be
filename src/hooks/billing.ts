import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Billing, Plan, StoreEntitlement} from '../services/billing';
import {submitReceipt} from './account';

export function usePlansQuery(billing: Billing): UseQueryResult<Plan[]> {
  return useQuery({queryKey: ['plans'], queryFn: () => billing.getPlans()});
}

/**
 * Runs a purchase or a restore and has the server verify its receipt. Resolves to false when the
 * store returns no receipt. The caller shows the error.
 */
export function useStoreMutation<Variables = void>(
  callStore: (variables: Variables) => Promise<StoreEntitlement>,
): UseMutationResult<boolean, Error, Variables> {
  return useMutation({
    mutationFn: async variables => {
      const {receipt} = await callStore(variables);
      if (receipt) {
        await submitReceipt(receipt);
      }
      return receipt !== null;
    },
    onError: undefined,
  });
}
