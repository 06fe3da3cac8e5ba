import { errorsIn, newClientSchema, type Client } from '@deskhand/core';
import { useFields, type Fields } from '../../hooks';

export type ClientValues = Record<'name' | 'website' | 'industry', string>;

export function useClientForm(start: Partial<Client>): Fields<ClientValues> {
  return useFields(
    {
      name: start.name ?? '',
      website: start.website ?? '',
      industry: start.industry ?? '',
    },
    values => errorsIn(newClientSchema, values),
  );
}
