import { createOutlierCheck } from './outlierCheck';

const SIDE = 500;
const DIAGONAL = [0, 100, 200, 300, 400].map((offset) => ({ x: offset, y: offset }));

function hasOwnContent(blocks) {
  const check = createOutlierCheck({ width: SIDE, height: SIDE });
  blocks.forEach(({ x, y, growth = 0, total = growth }) =>
    check.addBlock({ growth, total }, { x, y }),
  );
  return check.hasOwnContent();
}

test('finds excess in one place', () => {
  expect(hasOwnContent([{ x: 8, y: 8, total: 10 }])).toBe(true);
});

test('finds excess in many blocks of one place', () => {
  const blocks = Array.from({ length: 20 }, (_, index) => ({ x: 8 * index, y: 8, total: 10 }));

  expect(hasOwnContent(blocks)).toBe(true);
});

test('accepts coefficients that are weaker all over the picture', () => {
  expect(hasOwnContent(DIAGONAL.map((position) => ({ ...position, total: 40 })))).toBe(false);
});

test('finds growth in one place among coefficients that are weaker all over the picture', () => {
  const blocks = DIAGONAL.map((position) => ({ ...position, total: 40 }));

  expect(hasOwnContent([...blocks, { x: 8, y: 8, growth: 10 }])).toBe(true);
});

test('finds a small detail that is changed in several places', () => {
  expect(hasOwnContent(DIAGONAL.map((position) => ({ ...position, growth: 6 })))).toBe(true);
});

test('finds growth all over the picture', () => {
  expect(hasOwnContent(DIAGONAL.map((position) => ({ ...position, growth: 15 })))).toBe(true);
});
