import { isHTTPError } from 'ky';
import { createServerApi, explainFailure, replyTo } from './serverApi';

/** `{profiles, simulatorUrl}` if this server is a sandbox, else null. */
export async function findSandbox(serverUrl) {
  try {
    return await createServerApi(serverUrl).get('sandbox').json();
  } catch (error) {
    if (isHTTPError(error) && error.response.status === 404) return null;
    throw explainFailure(error);
  }
}

export async function sandboxToken(serverUrl, role) {
  const call = createServerApi(serverUrl).post('sandbox/sign-in', { json: { role } });
  return (await replyTo(call)).token;
}
