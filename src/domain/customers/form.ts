import { z } from 'zod';

import { withEdits } from '../arrays/edit';
import { customerSchema, type Customer } from '../schema/records';
import { typedOptional } from '../schema/typed';
import type { Change } from '../shop/shop';

export const customerFormSchema = z.object({
  id: z.string(),
  name: customerSchema.shape.name,
  phone: customerSchema.shape.phone,
  altPhone: typedOptional(customerSchema.shape.altPhone),
  notes: typedOptional(customerSchema.shape.notes),
});

export type CustomerValues = z.input<typeof customerFormSchema>;
export type CustomerInput = Omit<Customer, 'createdAt' | 'updatedAt'>;

export function customerValues(id: string, saved?: Customer): CustomerValues {
  return {
    id,
    name: saved?.name ?? '',
    phone: saved?.phone ?? '',
    altPhone: saved?.altPhone ?? '',
    notes: saved?.notes ?? '',
  };
}

export function saveCustomer(input: CustomerInput, edited: Partial<CustomerInput> = input): Change {
  return (shop, { now }) => {
    const fresh = { ...input, createdAt: now, updatedAt: now };
    return { customers: withEdits(shop.customers, fresh, { ...edited, updatedAt: now }) };
  };
}
