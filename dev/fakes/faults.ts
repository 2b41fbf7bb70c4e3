import { setTimeout as sleep } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';

export const FAULT_SERVICES = ['store', 'smtp', 'storage', 'registry', 'vision', 'push'] as const;
export type FaultService = (typeof FAULT_SERVICES)[number];

export const FAULT_MODES = [
  /** Answers normally after `delayMs`. */
  'slow',
  /** Answers 503. */
  'error',
  /** Answers 429 with `Retry-After`. */
  'throttle',
  /** Answers 200 with a body that fits no schema. */
  'nonsense',
  /** Never answers. */
  'hang',
  /** Handles the request, then answers 504. */
  'lost_response',
] as const;

export const faultSchema = z.object({
  service: z.enum(FAULT_SERVICES),
  mode: z.enum(FAULT_MODES),
  /** Limits the fault to requests whose method, URL and body contain all of these strings. */
  match: z.array(z.string()).default([]),
  /** The number of requests to affect, or `null` for all. */
  remainingCount: z.int().positive().nullable().default(null),
  delayMs: z.int().nonnegative().default(3000),
});
export type FaultInput = z.input<typeof faultSchema>;
export type Fault = z.output<typeof faultSchema> & { id: string };

export class FaultRegistry {
  private faults: Fault[] = [];

  add(input: FaultInput): Fault {
    const fault = { ...faultSchema.parse(input), id: crypto.randomUUID() };
    this.faults.push(fault);
    return fault;
  }

  remove(faultId: string): void {
    this.faults = this.faults.filter(fault => fault.id !== faultId);
  }

  list(): readonly Fault[] {
    return this.faults;
  }

  /** Returns the first fault that applies to `requestText`, and counts the request against it. */
  consume(service: FaultService, requestText: string): Fault | undefined {
    const fault = this.faults.find(
      candidate =>
        candidate.service === service && candidate.match.every(text => requestText.includes(text)),
    );
    if (fault && fault.remainingCount !== null) {
      fault.remainingCount -= 1;
      if (fault.remainingCount === 0) {
        this.remove(fault.id);
      }
    }
    return fault;
  }
}

export function injectFaults(faults: FaultRegistry, service: FaultService): MiddlewareHandler {
  return async (context, next) => {
    const body = Buffer.from(await context.req.arrayBuffer()).toString();
    const fault = faults.consume(service, `${context.req.method} ${context.req.url} ${body}`);
    switch (fault?.mode) {
      case undefined:
        return next();
      case 'slow':
        await sleep(fault.delayMs);
        return next();
      case 'error':
        return context.text('Service unavailable', 503);
      case 'throttle':
        return context.text('Too many requests', 429, { 'Retry-After': '1' });
      case 'nonsense':
        return context.json({ nonsense: true });
      case 'hang':
        return new Promise<never>(() => {});
      case 'lost_response':
        await next();
        context.res = new Response('Gateway timeout', { status: 504 });
    }
  };
}
