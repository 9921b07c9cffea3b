import { readServerAddress } from '@secops/core/accounts/serverAddress.js';

/** The server that this build belongs to, or null if the user is to be asked. */
export const fixedServerUrl = () => readServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '').url;
