import { POINT_ROW_HEIGHT } from './editorMetrics';
import {
  getAutoScrollOffset,
  getDropIndex,
  getShiftCount,
} from './rowDragGeometry';

/** Rows 10 to 14 of 20 are visible. */
const viewport = {
  rowCount: 20,
  height: 5 * POINT_ROW_HEIGHT,
  scrollOffset: 10 * POINT_ROW_HEIGHT,
};

describe('getShiftCount', () => {
  it.each([
    [{ fromIndex: 1, toIndex: 3 }, [0, 0, -1, -1, 0]],
    [{ fromIndex: 3, toIndex: 1 }, [0, 1, 1, 0, 0]],
  ])('shifts the rows that the drag %j passes', (drag, expectedCounts) => {
    const counts = [0, 1, 2, 3, 4].map(index => getShiftCount(drag, index));

    expect(counts).toEqual(expectedCounts);
  });
});

describe('getDropIndex', () => {
  it.each([
    [1.4, 11],
    [1.6, 12],
  ])('rounds a top of %d rows to index %d', (topInRows, expectedIndex) => {
    expect(getDropIndex(viewport, topInRows * POINT_ROW_HEIGHT)).toBe(
      expectedIndex,
    );
  });

  it('stops at the first visible row when the finger is above the list', () => {
    expect(getDropIndex(viewport, -300)).toBe(10);
  });

  it('stops at the last row of a short list', () => {
    const shortList = { ...viewport, rowCount: 2, scrollOffset: 0 };

    expect(getDropIndex(shortList, 4 * POINT_ROW_HEIGHT)).toBe(1);
  });
});

describe('getAutoScrollOffset', () => {
  it('does not scroll while the row is in the middle', () => {
    expect(getAutoScrollOffset(viewport, 2 * POINT_ROW_HEIGHT)).toBe(
      viewport.scrollOffset,
    );
  });

  it('scrolls up at the top edge', () => {
    expect(getAutoScrollOffset(viewport, 0)).toBeLessThan(
      viewport.scrollOffset,
    );
  });

  it('scrolls down at the bottom edge', () => {
    expect(getAutoScrollOffset(viewport, 4 * POINT_ROW_HEIGHT)).toBeGreaterThan(
      viewport.scrollOffset,
    );
  });

  it('does not scroll past the last row', () => {
    const scrollOffset = 15 * POINT_ROW_HEIGHT;

    expect(getAutoScrollOffset({ ...viewport, scrollOffset }, 1000)).toBe(
      scrollOffset,
    );
  });
});
