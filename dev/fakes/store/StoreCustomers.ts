import type { PriceTier } from '../../../contracts/prices';
import type { ErasureRequest, LinkAccountRequest } from '../../../contracts/storeApi';
import type { StoreCustomer, StoreErasure } from './controlSchemas';
import { createStoreId, getRecord } from './records';

export class StoreCustomers {
  readonly erasures: StoreErasure[] = [];
  private readonly customers = new Map<string, StoreCustomer>();

  list(): StoreCustomer[] {
    return [...this.customers.values()];
  }

  find(customerId: string): StoreCustomer | undefined {
    return this.customers.get(customerId);
  }

  get(customerId: string): StoreCustomer {
    return getRecord(this.customers, customerId, 'customer');
  }

  getTier(customerId: string | undefined): PriceTier {
    const customer = customerId === undefined ? undefined : this.find(customerId);
    return customer?.isLinked && !customer.hasRetailFallback ? 'wholesale' : 'retail';
  }

  link(request: LinkAccountRequest): StoreCustomer {
    const existing = this.list().find(customer => customer.externalId === request.externalId);
    if (existing) {
      return Object.assign(existing, request, { isLinked: true });
    }
    const customer: StoreCustomer = {
      ...request,
      id: createStoreId(),
      isLinked: true,
      discountPercent: 0,
      hasRetailFallback: false,
      webhookDelivery: 'normal',
      defaultAddress: null,
      lastRateId: null,
    };
    this.customers.set(customer.id, customer);
    return customer;
  }

  unlink(customerId: string): StoreCustomer {
    return Object.assign(this.get(customerId), { isLinked: false });
  }

  requestErasure(request: ErasureRequest): StoreErasure {
    const erasure = { ...request, id: createStoreId() };
    this.erasures.push(erasure);
    return erasure;
  }
}
