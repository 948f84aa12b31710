import type { Company, CompanyChanges, CompanyInput } from '@fruit/domain/accounts/company';
import { refreshAccount } from './account';
import { failedWith } from './api-error';
import { http } from './http';

export async function createCompany(input: CompanyInput): Promise<void> {
  try {
    await http.post<Company>('/companies', input);
  } catch (error) {
    // An earlier try went through, and its answer was lost.
    if (!failedWith(error, 'already_in_company')) throw error;
  }
  await refreshAccount();
}

export async function changeCompany(id: string, changes: CompanyChanges): Promise<void> {
  await http.patch<Company>(`/companies/${id}`, changes);
  await refreshAccount();
}

export async function closeCompany(id: string): Promise<void> {
  await http.delete(`/companies/${id}`);
  await refreshAccount();
}
