import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient, type Schemas } from '@klarzeit/common';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

export type Connection = {
  /** The server's origin, without /api. */
  serverUrl: string;
  headers?: Record<string, string>;
};

export type Cookie = { name: string; value: string };

export type ManagerClient = { api: ApiClient; session: Schemas['Session']; cookie: Cookie };

function createHttpClient({ serverUrl, headers }: Connection): AxiosInstance {
  const http = axios.create({ baseURL: `${serverUrl}/api`, headers, proxy: false });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method?.toUpperCase()} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return http;
}

export function createAnonymousClient(connection: Connection): ApiClient {
  return createApiClient(createHttpClient(connection));
}

async function openSession(
  connection: Connection,
  path: '/auth/register' | '/auth/login',
  body: object,
): Promise<ManagerClient> {
  const http = createHttpClient(connection);
  const response = await http.post<Schemas['Session']>(path, body);
  const [, name, value] = response.headers['set-cookie']?.[0]?.match(/^([^=]+)=([^;]+)/) ?? [];
  if (!name || !value) throw new Error(`POST ${path} set no cookie`);
  http.defaults.headers.common.Cookie = `${name}=${value}`;
  return { api: createApiClient(http), session: response.data, cookie: { name, value } };
}

export function registerCompany(connection: Connection, registration: Schemas['Registration']) {
  return openSession(connection, '/auth/register', registration);
}

export function signInManager(connection: Connection, credentials: Schemas['ManagerCredentials']) {
  return openSession(connection, '/auth/login', credentials);
}

/** Signs in with `code` as a new phone, and returns a client that sends that phone's token. */
export async function signInPhone(connection: Connection, code: string): Promise<ApiClient> {
  const http = createHttpClient(connection);
  const api = createApiClient(http);
  const { token } = await api.post('/auth/code', { body: { code, deviceId: randomUUID() } });
  http.defaults.headers.common.Authorization = `Bearer ${token}`;
  return api;
}
