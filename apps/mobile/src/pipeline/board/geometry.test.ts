import { getEdgeDirection, getMovedFinger, getTargetColumnIndex, NO_TARGET } from './geometry';

const board = {
  width: 390,
  height: 500,
  columnStride: 310,
  columnCount: 6,
  wonColumnIndex: 4,
  lostColumnIndex: 5,
};

describe('getTargetColumnIndex', () => {
  it('adds the scroll offset to the position of the finger', () => {
    expect(getTargetColumnIndex({ x: 350, y: 100 }, 310, board)).toBe(2);
  });

  it('splits the drop bar into lost and won', () => {
    expect(getTargetColumnIndex({ x: 100, y: 470 }, 0, board)).toBe(5);
    expect(getTargetColumnIndex({ x: 300, y: 470 }, 0, board)).toBe(4);
  });

  it('has no target above the board', () => {
    expect(getTargetColumnIndex({ x: 350, y: -10 }, 0, board)).toBe(NO_TARGET);
  });
});

describe('getMovedFinger', () => {
  it('ignores a finger that is still where it lifted the card', () => {
    const origin = { x: 100, y: 470 };

    expect(getMovedFinger({ origin, grabOffset: origin, finger: { x: 105, y: 475 } })).toBeNull();
  });
});

describe('getEdgeDirection', () => {
  it('scrolls towards the edge that the finger is at', () => {
    const directions = [10, 200, 380].map(x => getEdgeDirection({ x, y: 100 }, board));

    expect(directions).toEqual([-1, 0, 1]);
  });

  it('does not scroll over the drop bar', () => {
    expect(getEdgeDirection({ x: 380, y: 470 }, board)).toBe(0);
  });
});
