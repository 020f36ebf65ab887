import { createApiClient } from '@klarzeit/common';
import axios from 'axios';
import { attachIdempotencyKeys } from './idempotencyKeys';

export const http = axios.create({
  baseURL: '/api',
  timeout: 30_000,
  // Repeats the name of an array parameter, as OpenAPI's form style does.
  paramsSerializer: { indexes: null },
});
attachIdempotencyKeys(http);

export const api = createApiClient(http);
