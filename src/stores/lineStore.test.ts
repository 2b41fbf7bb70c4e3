import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { DeviceStorage } from '../core/storage/DeviceStorage';
import { openLineStore, type LineStore } from './lineStore';

function createLine(variantId: string, quantity = 1) {
  return { variantId, quantity, label: `Item ${variantId}` };
}

const FULL_LIST = Array.from({ length: 250 }, (_, index) => createLine(`v${index}`));

async function openStore(lines = [], storage = new DeviceStorage(createMemoryStorage(), 'user')) {
  const store = await openLineStore(storage, 'bag');
  store.getState().addLines(lines);
  return store;
}

function listLines(store: LineStore) {
  return [...store.getState().lines.values()];
}

describe('setQuantity', () => {
  test('removes the line at 0', async () => {
    const store = await openStore([createLine('a'), createLine('b')]);
    store.getState().setQuantity(createLine('a', 0));
    expect(listLines(store)).toEqual([createLine('b')]);
  });

  test('refuses the 251st line', async () => {
    const store = await openStore(FULL_LIST);
    expect(store.getState().setQuantity(createLine('extra'))).toBe(false);
    expect(listLines(store)).toEqual(FULL_LIST);
  });

  test('changes a line of a full list', async () => {
    const store = await openStore(FULL_LIST);
    store.getState().setQuantity(createLine('v0', 7));
    expect(listLines(store)[0]).toEqual(createLine('v0', 7));
  });
});

describe('addLines', () => {
  test('adds to the quantities present', async () => {
    const store = await openStore([createLine('a', 2)]);
    store.getState().addLines([createLine('b'), createLine('a', 3)]);
    expect(listLines(store)).toEqual([createLine('a', 5), createLine('b')]);
  });

  test('caps a sum at 99 and returns that line', async () => {
    const store = await openStore([createLine('a', 60)]);
    const { cappedLines } = store.getState().addLines([createLine('a', 40)]);
    expect(cappedLines).toEqual([createLine('a', 40)]);
    expect(listLines(store)).toEqual([createLine('a', 99)]);
  });

  test('returns the lines past 250', async () => {
    const store = await openStore(FULL_LIST);
    const { rejectedLines } = store.getState().addLines([createLine('extra'), createLine('v0')]);
    expect(rejectedLines).toEqual([createLine('extra')]);
  });
});

describe('undoing removeLines', () => {
  test('restores the position and keeps later edits', async () => {
    const store = await openStore([createLine('a'), createLine('b', 2), createLine('c')]);
    const undoRemoval = store.getState().removeLines(['b']);
    store.getState().setQuantity(createLine('a', 0));
    store.getState().setQuantity(createLine('c', 5));

    undoRemoval();

    expect(listLines(store)).toEqual([createLine('b', 2), createLine('c', 5)]);
  });

  test('is refused when the list has filled up', async () => {
    const store = await openStore(FULL_LIST);
    const undoRemoval = store.getState().removeLines(['v0']);
    store.getState().setQuantity(createLine('extra'));
    expect(undoRemoval()).toBe(false);
  });
});

describe('removeOrderedLines', () => {
  test('keeps what was added after checkout began', async () => {
    const store = await openStore([createLine('a', 5), createLine('b', 2), createLine('c')]);
    store.getState().removeOrderedLines('order1', [createLine('a', 3), createLine('b', 2)]);
    expect(listLines(store)).toEqual([createLine('a', 2), createLine('c')]);
  });

  test('applies an order once, also after reopening', async () => {
    const storage = new DeviceStorage(createMemoryStorage(), 'user');
    const store = await openStore([createLine('a', 5)], storage);
    store.getState().removeOrderedLines('order1', [createLine('a', 2)]);

    const reopenedStore = await openLineStore(storage, 'bag');
    reopenedStore.getState().removeOrderedLines('order1', [createLine('a', 2)]);

    expect(listLines(reopenedStore)).toEqual([createLine('a', 3)]);
  });
});

test('lines persist in order, also across sign-out', async () => {
  const keyValues = createMemoryStorage();
  const storage = new DeviceStorage(keyValues, 'user');
  await openStore([createLine('20', 2), createLine('10')], storage);
  await storage.close();

  const reopenedStore = await openLineStore(new DeviceStorage(keyValues, 'user'), 'bag');

  expect(listLines(reopenedStore)).toEqual([createLine('20', 2), createLine('10')]);
});
