import {createApiClient, type TestServer} from './testServer';

/** Returns the newest code sent to an e-mail address or a phone number. */
export function readSignInCode(server: TestServer, address: string) {
  return server.mailbox.listMail(address)[0].text.match(/\d{6}/)[0];
}

export async function requestSignInCode(server: TestServer, email: string) {
  await server.guest.post('/auth/code', {email});
  return readSignInCode(server, email);
}

/** Signs in through the API, with a code sent over SMTP. */
export async function signIn(server: TestServer, email: string, preferences?: object) {
  const code = await requestSignInCode(server, email);
  const {data} = await server.guest.post('/auth/session', {email, code, preferences});
  return {...data, api: createApiClient(server.url, data.token)};
}
