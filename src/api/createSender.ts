import axios from 'axios';
import type {AxiosError, AxiosRequestConfig} from 'axios';
import type {Device} from '../device/Device';
import {refusalFrom, timedOut, unreachable} from './ApiError';

export const TIMEOUT_MS = 20_000;

const GAVE_UP = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];

declare module 'axios' {
  interface AxiosRequestConfig {
    accessToken?: string;
  }
}

export type Sender = (request: AxiosRequestConfig) => Promise<unknown>;

export const headersFor = async (device: Device, accessToken?: string) => ({
  'X-Device-Id': await device.deviceId(),
  ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
});

function toApiError({response, code = ''}: AxiosError) {
  if (response) {
    return refusalFrom(response.status, response.data);
  }
  return GAVE_UP.includes(code) ? timedOut() : unreachable();
}

/** The app's one axios instance. */
export function createSender(baseURL: string, device: Device): Sender {
  const http = axios.create({baseURL, timeout: TIMEOUT_MS});
  http.interceptors.request.use(async request => {
    request.headers.set(await headersFor(device, request.accessToken));
    return request;
  });
  return request =>
    http.request<unknown>(request).then(
      ({data}) => data,
      (error: AxiosError) => Promise.reject(toApiError(error)),
    );
}
