import { SelectionStore } from './SelectionStore';

function createSelection() {
  const selection = new SelectionStore();
  selection.setRowIds(Int32Array.of(50, 40, 30, 20, 10));
  return selection;
}

const getSelected = (selection) => Array.from(selection.getSelectedRowIds());

test('returns the selected files in the order of the list', () => {
  const selection = createSelection();

  selection.setFile(10, true);
  selection.setFile(40, true);

  expect(getSelected(selection)).toEqual([40, 10]);
});

test('counts a file of two overlapping ranges once', () => {
  const selection = createSelection();

  selection.setRange(0, 3, true);
  selection.setRange(2, 4, true);

  expect(selection.count).toBe(4);
});

test('selects backwards from the start of a drag', () => {
  const selection = createSelection();

  selection.startDrag(3);
  selection.extendDrag(1);

  expect(getSelected(selection)).toEqual([40, 30, 20]);
});

test('restores the earlier selection where a drag retreats', () => {
  const selection = createSelection();
  selection.setFile(20, true);

  selection.startDrag(0);
  selection.extendDrag(4);
  selection.extendDrag(1);

  expect(getSelected(selection)).toEqual([50, 40, 20]);
  expect(selection.count).toBe(3);
});

test('does not select a file that arrives after Select all', () => {
  const selection = createSelection();
  selection.setRange(0, 5, true);

  selection.setRowIds(Int32Array.of(60, 50, 40, 30, 20, 10));

  expect(getSelected(selection)).toEqual([50, 40, 30, 20, 10]);
});

test('drops a file that has left the list', () => {
  const selection = createSelection();
  selection.setRange(0, 2, true);

  selection.setRowIds(Int32Array.of(40, 30));

  expect(selection.count).toBe(1);
});

test('stops selecting when the list becomes empty', () => {
  const selection = createSelection();
  selection.setFile(10, true);

  selection.setRowIds(new Int32Array(0));

  expect(selection.isSelecting).toBe(false);
});
