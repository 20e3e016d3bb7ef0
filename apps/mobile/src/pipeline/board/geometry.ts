import { SCREEN_MARGIN } from '@/design';
import type { Point } from '../trendPath';

export const DROP_BAR_HEIGHT = 84;
const MIN_DRAG_DISTANCE = 24;
const EDGE_WIDTH = 40;
const MAX_COLUMN_WIDTH = 320;
/** How much of the next column shows, which says that the board scrolls. */
const NEXT_COLUMN_VISIBLE_WIDTH = 64;

export interface BoardGeometry {
  width: number;
  height: number;
  /** A column's width plus the margin on its left. */
  columnStride: number;
  columnCount: number;
  wonColumnIndex: number;
  lostColumnIndex: number;
}

export interface DragPosition {
  /** Where the finger lifted the card, relative to the board and to the card. */
  origin: Point;
  grabOffset: Point;
  /** Where the finger is now, relative to the board. */
  finger: Point;
}

export const NO_TARGET = -1;

/**
 * Returns the finger once it has left the origin, and null before that. A card can be lifted where
 * the drop bar then appears, and releasing it there must not close the deal.
 */
export function getMovedFinger(position: DragPosition | null): Point | null {
  'worklet';
  if (!position) {
    return null;
  }
  const { finger, origin } = position;
  return Math.hypot(finger.x - origin.x, finger.y - origin.y) < MIN_DRAG_DISTANCE ? null : finger;
}

export function getColumnStride(boardWidth: number): number {
  const columnWidth = boardWidth - 2 * SCREEN_MARGIN - NEXT_COLUMN_VISIBLE_WIDTH;
  return Math.round(Math.min(columnWidth, MAX_COLUMN_WIDTH)) + SCREEN_MARGIN;
}

export function isOverDropBar(finger: Point, board: BoardGeometry): boolean {
  'worklet';
  return finger.y >= board.height - DROP_BAR_HEIGHT;
}

/** Returns the index of the column that a card dropped at `finger` joins, or NO_TARGET. */
export function getTargetColumnIndex(finger: Point, scrollX: number, board: BoardGeometry): number {
  'worklet';
  if (finger.y < 0) {
    return NO_TARGET;
  }
  if (isOverDropBar(finger, board)) {
    return finger.x < board.width / 2 ? board.lostColumnIndex : board.wonColumnIndex;
  }
  const index = Math.floor((scrollX + finger.x - SCREEN_MARGIN / 2) / board.columnStride);
  return Math.min(Math.max(index, 0), board.columnCount - 1);
}

/** Returns -1 or 1 while `finger` rests at an edge that scrolls the board, and otherwise 0. */
export function getEdgeDirection(finger: Point, board: BoardGeometry): number {
  'worklet';
  if (isOverDropBar(finger, board)) {
    return 0;
  }
  if (finger.x < EDGE_WIDTH) {
    return -1;
  }
  return finger.x > board.width - EDGE_WIDTH ? 1 : 0;
}
