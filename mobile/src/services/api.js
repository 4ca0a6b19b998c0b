// The one axios instance. A call gives the reply's body, or throws a Problem.
import { create, isCancel } from 'axios';
import { Problem } from '#domain/problems.js';

const TIMEOUT_MS = 20_000;

export const api = create({ timeout: TIMEOUT_MS });

let onRefused = () => {};

/** Points the app at a server, as a person. `onRefused` hears each 401 and 403 of that person's. */
export const connectApi = (connection) => {
  const { serverUrl, token } = connection;
  api.defaults.baseURL = serverUrl;
  api.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
  onRefused = connection.onRefused;
};

/** Whether the server never answered, so that trying again may help. */
export const isUnreachable = ({ code }) => code === 'unreachable';

// A refused download comes in the form that was asked for: a Blob, or bytes.
const bodyOf = async ({ data, headers }) => {
  if (!headers['content-type']?.startsWith('application/json')) return null;
  if (data?.byteLength) return JSON.parse(new TextDecoder().decode(data));
  return data?.text ? JSON.parse(await data.text()) : data;
};

const asProblem = async ({ response }) => {
  const body = response && (await bodyOf(response));
  return new Problem(
    body?.code
      ? { ...body, status: response.status }
      : { code: 'unreachable', message: 'The server could not be reached. Try again.' },
  );
};

api.interceptors.response.use(
  ({ data }) => data,
  async (error) => {
    if (isCancel(error)) throw error;
    const problem = await asProblem(error);
    const sentAs = error.config?.headers.Authorization;
    const isCurrentPerson = sentAs && sentAs === api.defaults.headers.common.Authorization;
    if (isCurrentPerson && [401, 403].includes(problem.status)) onRefused(problem);
    throw problem;
  },
);
