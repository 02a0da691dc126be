import type {ServerOptions} from '@foyer/server/context';
import type {StandIns} from './devRoutes';

/** The receipts that dev/app/localBilling.ts issues. */
const LOCAL_RECEIPT = /^local:(?<id>[\w-]+):(?<paidUntilMs>\d{13})$/;

export function createLocalIntegrations({
  mailbox,
}: StandIns): Pick<ServerOptions, 'smsSender' | 'purchaseVerifier'> {
  return {
    smsSender: {sendSms: async (to, text) => mailbox.addMail({to, subject: `SMS: ${text}`, text})},
    purchaseVerifier: {
      verifyReceipt: async receipt => {
        const {id, paidUntilMs} = LOCAL_RECEIPT.exec(receipt)?.groups ?? {};
        return id ? {id, paidUntil: new Date(Number(paidUntilMs))} : null;
      },
    },
  };
}
