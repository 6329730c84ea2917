import fc from 'fast-check';
import { buildEntry } from '../../src/domain/entries';
import {
  compareByOrder,
  computeMove,
  sortByScore,
} from '../../src/domain/ordering';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

type Row = { id: string; order: number };

function buildRows(orders: number[]) {
  return orders
    .map((order, index) => ({ id: `row${index}`, order }))
    .sort(compareByOrder);
}

function moveRow(rows: Row[], fromIndex: number, toIndex: number) {
  const orders = computeMove(rows, rows[fromIndex]!.id, toIndex);
  return rows
    .map(row => orders.find(({ id }) => id === row.id) ?? row)
    .sort(compareByOrder);
}

function moveId(ids: string[], fromIndex: number, toIndex: number) {
  ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
}

test('any sequence of moves matches the same moves on an array, even from tied orders', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 }),
      fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 80, size: 'max' }),
      (orders, moves) => {
        let rows = buildRows(orders);
        const expectedIds = rows.map(row => row.id);

        for (const [from, to] of moves) {
          rows = moveRow(rows, from % rows.length, to % rows.length);
          moveId(expectedIds, from % rows.length, to % rows.length);
        }

        expect(rows.map(row => row.id)).toEqual(expectedIds);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the order holds through 60 drags into the same gap', () => {
  let rows = buildRows([1, 2, 3, 4]);
  const expectedIds = rows.map(row => row.id);

  for (let count = 0; count < 60; count += 1) {
    rows = moveRow(rows, 3, 1);
    moveId(expectedIds, 3, 1);

    expect(rows.map(row => row.id)).toEqual(expectedIds);
  }
});

test('a move between two rows changes one order, to their midpoint', () => {
  expect(computeMove(buildRows([1, 2, 3]), 'row2', 1)).toEqual([
    { id: 'row2', order: 1.5 },
  ]);
});

test('a move to the current index changes nothing', () => {
  expect(computeMove(buildRows([1, 2, 3]), 'row1', 1)).toEqual([]);
});

test('sorting by score is descending, with ties in list order', () => {
  const entries = [3, 5, 0, 3].map((score, order) =>
    buildEntry(
      { text: `Idea ${order}`, score },
      { fileId: 'file', authorId: null, order, createdAt: 0 },
    ),
  );

  expect(sortByScore(entries).map(entry => entry.order)).toEqual([1, 0, 3, 2]);
});
