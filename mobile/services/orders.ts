import type { Side } from '@fruit/domain/accounts/roles';
import type { ExportSize } from '@fruit/domain/orders/documents';
import type { OrderChoices, OrderFilters, OrderSummary } from '@fruit/domain/orders/history';
import type { OrderInput, StatusChange } from '@fruit/domain/orders/input';
import type { Order } from '@fruit/domain/orders/schema';
import type { Page } from '@fruit/domain/paging';
import { http } from './http';

export const listOrders = (query: OrderFilters & { cursor?: string; limit: number }, signal?: AbortSignal) =>
  http.get<Page<Order>>('/orders', { query, signal });

export const getOrder = (id: string) => http.get<Order>(`/orders/${encodeURIComponent(id)}`);

export const getOrderSummary = (query: OrderFilters, signal?: AbortSignal) =>
  http.get<OrderSummary>('/orders/summary', { query, signal });

export const getExportSize = (query: OrderFilters, signal: AbortSignal) =>
  http.get<ExportSize>('/orders/export/size', { query, signal });

export const getOrderChoices = (side: Side) => http.get<OrderChoices>('/orders/choices', { query: { side } });

export const placeOrder = (input: OrderInput, idempotencyKey: string) =>
  http.post<Order>('/orders', input, { idempotencyKey });

export const changeOrderStatus = (id: string, change: StatusChange) =>
  http.patch<Order>(`/orders/${id}/status`, change);
