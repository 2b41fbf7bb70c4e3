import { Hono } from 'hono';
import type { FaultRegistry } from '../fakes/faults';

export function createConsole(faults: FaultRegistry): Hono {
  return new Hono().get('/', context => context.json(faults.list()));
}
