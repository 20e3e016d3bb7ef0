import { api } from './client';
import type { DealCreate, DealUpdate, GetForecastData, ListDealsData } from './generated/types.gen';
import { zDealDetail, zDealPage, zForecast } from './generated/zod.gen';

export type DealQuery = NonNullable<ListDealsData['query']>;
export type ForecastQuery = NonNullable<GetForecastData['query']>;

export const dealsApi = {
  list: (params: DealQuery, signal?: AbortSignal) =>
    api.get('/deals', zDealPage, { params, signal }),
  getForecast: (params: ForecastQuery) => api.get('/deals/forecast', zForecast, { params }),
  get: (id: string) => api.get(`/deals/${id}`, zDealDetail),
  create: (body: DealCreate) => api.post('/deals', body, zDealDetail),
  update: (id: string, body: DealUpdate) => api.patch(`/deals/${id}`, body, zDealDetail),
  delete: (id: string) => api.delete(`/deals/${id}`),
};
