import type {ServerOptions} from '@foyer/server/context';
import type {StandIns} from './devRoutes';

export function createLocalIntegrations({
  mailbox,
}: StandIns): Pick<ServerOptions, 'smsSender' | 'purchaseVerifier'> {
  return {
    smsSender: {sendSms: async (to, text) => mailbox.addMail({to, subject: 'SMS', text})},
  };
}
