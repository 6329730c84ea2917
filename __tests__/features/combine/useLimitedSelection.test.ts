import { act, renderHook } from '@testing-library/react-native';
import { useLimitedSelection } from '../../../src/features/combine/useLimitedSelection';

const ITEMS = ['a', 'b', 'c'];

function renderSelection(initialMaxCount: number) {
  return renderHook(
    ({ items, maxCount }: { items: string[]; maxCount: number }) =>
      useLimitedSelection(items, items, maxCount),
    { initialProps: { items: ITEMS, maxCount: initialMaxCount } },
  );
}

test('the default selection follows maxCount', () => {
  const { result, rerender } = renderSelection(1);

  rerender({ items: ITEMS, maxCount: 2 });

  expect(result.current.selectedItems).toEqual(['a', 'b']);
});

test('at maxCount only the selected items can be toggled', () => {
  const { result } = renderSelection(2);

  expect(ITEMS.filter(result.current.canToggleItem)).toEqual(['a', 'b']);
});

test('a chosen item that is removed from the list leaves the selection', () => {
  const { result, rerender } = renderSelection(3);
  act(() => result.current.toggleItem('c'));

  rerender({ items: ['b', 'c'], maxCount: 3 });

  expect(result.current.selectedItems).toEqual(['b']);
});
