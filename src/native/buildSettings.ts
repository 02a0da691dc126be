import type {NativeConfig} from 'react-native-config';

interface BuildSettings {
  /** Has no trailing slash. */
  serverUrl: string;
  sentryDsn: string | undefined;
}

export function parseBuildSettings({SERVER_URL = '', SENTRY_DSN}: NativeConfig): BuildSettings {
  if (!/^https?:\/\/[^\s/]\S*$/.test(SERVER_URL)) {
    throw new Error(`Build setting SERVER_URL must be an http(s) URL, but is "${SERVER_URL}"`);
  }
  return {serverUrl: SERVER_URL.replace(/\/$/, ''), sentryDsn: SENTRY_DSN};
}
