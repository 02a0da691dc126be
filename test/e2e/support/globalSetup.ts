import {loadCatalogue} from '../../../dev/catalogue/loadCatalogue';
import {dropDatabase} from '../../../dev/server/databases';
import {buildWebApp} from '../../../dev/server/webApp';
import {createTestDatabaseUrl, startTestServer} from '../../support/testServer';

/** Builds the browser app and loads the sample catalogue into a database that each test copies. */
export default async function setUpSuite() {
  const templateUrl = createTestDatabaseUrl();
  await buildWebApp();
  const server = await startTestServer({environment: {DATABASE_URL: templateUrl}});
  await loadCatalogue(server.context);
  await server.stop();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
