import { readFileSync } from 'node:fs';
import { parseOrderList } from '../../src/features/quickOrder/paste/parseOrderList';

function printOrderList(filePath: string | undefined): void {
  if (!filePath) {
    throw new Error('Usage: npm run --silent parse-order-list -- FILE');
  }
  const { lines, errors } = parseOrderList(readFileSync(filePath, 'utf8'));
  const items = lines.map(({ sku, quantity }) => ({ sku, quantity }));
  console.log(JSON.stringify({ lines: items, errors }, null, 2));
}

try {
  printOrderList(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
