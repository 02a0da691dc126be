import type {ServerOptions} from '@foyer/server/context';
import type {StandIns} from './devRoutes';

export function createLocalIntegrations(
  _standIns: StandIns,
): Pick<ServerOptions, 'smsSender' | 'purchaseVerifier'> {
  return {};
}
