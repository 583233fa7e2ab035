export type { AxiosInstance as ApiClient } from 'axios';
export type * from './generated/schema';
