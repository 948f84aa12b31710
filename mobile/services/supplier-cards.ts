import type { SupplierCard, SupplierCardInput } from '@fruit/domain/supplier-cards/schema';
import { http } from './http';

export const fetchSupplierCards = (signal?: AbortSignal) => http.all<SupplierCard>('/supplier-cards', { signal });

export const fetchSupplierCard = (supplierId: string) => http.get<SupplierCard>(`/supplier-cards/${supplierId}`);

export const saveSupplierCard = (supplierId: string, card: SupplierCardInput) =>
  http.put<SupplierCard>(`/supplier-cards/${supplierId}`, card);
