import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 8000;

export function createApiClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
