import { HTTPException } from 'hono/http-exception';
import type { Line } from '../../../contracts/lines';
import type { OrderLine } from '../../../contracts/orders';
import type { Shortage } from '../../../contracts/storeApi';
import type { StoreCatalog } from './StoreCatalog';
import type { StoreCustomers } from './StoreCustomers';

/**
 * The price and stock that one customer gets. Overrides for a single customer are not published,
 * so that parallel tests can share the catalog.
 */
export class StoreOffers {
  private readonly amountOverrides = new Map<string, number>();
  private readonly stockOverrides = new Map<string, number | null>();

  constructor(
    private readonly catalog: StoreCatalog,
    private readonly customers: StoreCustomers,
  ) {}

  /** Returns `null` for a variant that the store does not sell. */
  getAmount(variantId: string, customerId?: string): number | null {
    const tier = this.customers.getTier(customerId);
    const listAmount = this.catalog.getListAmount(variantId, tier);
    if (listAmount === null || customerId === undefined || tier === 'retail') {
      return listAmount;
    }
    const { discountPercent } = this.customers.get(customerId);
    return (
      this.amountOverrides.get(getOverrideKey(variantId, customerId)) ??
      Math.round((listAmount * (100 - discountPercent)) / 100)
    );
  }

  /** Sets the wholesale list price, or the final price of one customer. */
  setAmount(variantId: string, amount: number, customerId?: string): void {
    if (customerId === undefined) {
      this.catalog.setWholesaleAmount(variantId, amount);
    } else {
      this.amountOverrides.set(getOverrideKey(variantId, customerId), amount);
    }
  }

  getStockCount(variantId: string, customerId?: string): number | null {
    const override = this.stockOverrides.get(getOverrideKey(variantId, customerId));
    return override === undefined ? this.catalog.getStockCount(variantId) : override;
  }

  setStockCount(variantId: string, stockCount: number | null, customerId?: string): void {
    if (customerId === undefined) {
      this.catalog.setStockCount(variantId, stockCount);
    } else {
      this.stockOverrides.set(getOverrideKey(variantId, customerId), stockCount);
    }
  }

  findShortages(lines: Line[], customerId: string): Shortage[] {
    return lines.flatMap(({ variantId, quantity }) => {
      const unitAmount = this.getAmount(variantId, customerId);
      const availableQuantity = unitAmount === null ? 0 : this.getStockCount(variantId, customerId);
      return availableQuantity !== null && availableQuantity < quantity
        ? [{ variantId, availableQuantity, unitAmount }]
        : [];
    });
  }

  decrementStock(lines: Line[], customerId: string): void {
    for (const { variantId, quantity } of lines) {
      const stockCount = this.getStockCount(variantId, customerId);
      const hasOverride = this.stockOverrides.has(getOverrideKey(variantId, customerId));
      if (stockCount !== null) {
        this.setStockCount(variantId, stockCount - quantity, hasOverride ? customerId : undefined);
      }
    }
  }

  priceLines(lines: Line[], customerId: string): OrderLine[] {
    return lines.map(({ variantId, quantity }) => {
      const unitAmount = this.getAmount(variantId, customerId);
      if (unitAmount === null) {
        throw new HTTPException(404, { message: `Variant ${variantId} is not for sale.` });
      }
      return { variantId, quantity, unitAmount, ...this.catalog.describeVariant(variantId) };
    });
  }
}

export function getSubtotal(lines: OrderLine[]): number {
  return lines.reduce((sum, line) => sum + line.unitAmount * line.quantity, 0);
}

function getOverrideKey(variantId: string, customerId = ''): string {
  return `${customerId}/${variantId}`;
}
