import type { Schemas } from '@klarzeit/common';
import {
  AxiosError,
  getAdapter,
  isAxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as Request,
} from 'axios';
import { setImmediate } from 'node:timers/promises';
import type { Random } from './random';

const faultWeights = {
  lostRequest: 2,
  lostReply: 2,
  simultaneousDuplicate: 1,
  lateDuplicate: 2,
  serverErrorBefore: 1,
  serverErrorAfter: 1,
  captivePortal: 1,
  slowRequest: 1,
  slowReply: 3,
};

type NetworkOptions = {
  random: Random;
  clientAddress: string;
  log(message: string): void;
  /** Called with the ops of each batch that the server has answered, in the order of arrival. */
  onOpsDelivered(ops: Schemas['SyncOp'][]): void;
};

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

function buildResponse(config: Request, status: number, data: string): AxiosResponse {
  return { status, statusText: '', headers: {}, data, config };
}

function createServerError(config: Request): AxiosError {
  const response = buildResponse(config, 502, 'Bad Gateway');
  return new AxiosError('Bad Gateway', AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

function createNetworkError(config: Request): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Carries the phones' requests to the real server, and injects faults on the way. */
export function createFaultyNetwork({
  random,
  clientAddress,
  log,
  onOpsDelivered,
}: NetworkOptions) {
  const httpAdapter = getAdapter('http');
  const requestsInFlight = new Set<Promise<unknown>>();
  const delayedDeliveries: (() => void)[] = [];
  const unexpectedFailures: string[] = [];
  let faultPercent = 0;

  async function sendToServer(config: Request): Promise<AxiosResponse> {
    const headers = config.headers.concat({ 'X-Forwarded-For': clientAddress });
    const request = httpAdapter({ ...config, headers, timeout: 0, proxy: false });
    requestsInFlight.add(request);
    try {
      const response = await request;
      if (config.url === '/sync') onOpsDelivered(JSON.parse(config.data).ops);
      return response;
    } catch (error) {
      const response = isAxiosError(error) ? error.response : undefined;
      if (response?.status !== 403) {
        unexpectedFailures.push(`${config.url}: ${String(error)} ${response?.data}`);
      }
      throw error;
    } finally {
      requestsInFlight.delete(request);
    }
  }

  const sendAndDiscard = (config: Request) => sendToServer(config).catch(() => undefined);
  const waitForDelivery = () => new Promise<void>(resolve => delayedDeliveries.push(resolve));

  const faults: Record<keyof typeof faultWeights, AxiosAdapter> = {
    lostRequest: config => Promise.reject(createNetworkError(config)),
    lostReply: config =>
      sendAndDiscard(config).then(() => Promise.reject(createNetworkError(config))),
    async simultaneousDuplicate(config) {
      const duplicate = sendAndDiscard(config);
      return sendToServer(config).finally(() => duplicate);
    },
    lateDuplicate(config) {
      void waitForDelivery().then(() => sendAndDiscard(config));
      return sendToServer(config);
    },
    serverErrorBefore: config => Promise.reject(createServerError(config)),
    serverErrorAfter: config =>
      sendAndDiscard(config).then(() => Promise.reject(createServerError(config))),
    captivePortal: async config => buildResponse(config, 200, '<html>Welcome to our Wi-Fi</html>'),
    slowRequest: config => waitForDelivery().then(() => sendToServer(config)),
    slowReply: config => sendToServer(config).finally(waitForDelivery),
  };

  /** Resolves once the phones have nothing left to do but wait for a timer or a delayed message. */
  async function waitUntilIdle(): Promise<void> {
    await setImmediate();
    while (requestsInFlight.size > 0) {
      await Promise.allSettled(requestsInFlight);
      await setImmediate();
    }
  }

  return {
    unexpectedFailures,
    waitUntilIdle,
    setFaultPercent: (percent: number) => void (faultPercent = percent),

    httpAdapter(config: Request): Promise<AxiosResponse> {
      if (!random.drawBoolean(faultPercent)) return sendToServer(config);
      const fault = random.drawWeighted(faultWeights);
      log(`network: ${fault} on ${config.url}`);
      return faults[fault](config);
    },

    /** Delivers the delayed requests and replies one by one, in random order. */
    async deliverDelayedMessages(): Promise<void> {
      for (let count = delayedDeliveries.length; count > 0; count--) {
        delayedDeliveries.splice(random.drawInteger(0, count - 1), 1)[0]?.();
        await waitUntilIdle();
      }
    },
  };
}
