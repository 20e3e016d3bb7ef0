import { getPercentChange, scaleValues } from './trendPath';

const AREA = { width: 110, height: 60, padding: 5 };

describe('scaleValues', () => {
  it('puts the minimum at the bottom and the maximum at the top', () => {
    expect(scaleValues([200, 600], AREA)).toEqual([
      { x: 5, y: 55 },
      { x: 105, y: 5 },
    ]);
  });

  it('centres a series without change', () => {
    expect(scaleValues([0, 0], AREA).map(point => point.y)).toEqual([30, 30]);
  });
});

describe('getPercentChange', () => {
  it('compares the last value with the first', () => {
    expect(getPercentChange([1000, 5000, 820])).toBe(-18);
  });

  it('has no percentage for growth from zero', () => {
    expect(getPercentChange([0, 500])).toBeNull();
  });
});
