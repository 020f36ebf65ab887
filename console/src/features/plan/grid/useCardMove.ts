import { useDirection } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import { useState, type KeyboardEvent } from 'react';
import type { Assignment, CellPosition, PlanRow } from '../schedule';

export type CardMove = {
  assignment: Assignment;
  /** Null while the pointer is outside the cells. */
  target: CellPosition | null;
  input: 'pointer' | 'keyboard';
};

const stepsByKey: Record<string, [rowStep: number, dayStep: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** A started assignment is not movable, so that an accidental drag can't flag its time entry. */
export function isMovable(assignment: Assignment): boolean {
  return !assignment.timeEntry;
}

type CardMoveOptions = {
  rows: PlanRow[];
  dates: string[];
  onMove: (assignment: Assignment, target: CellPosition) => void;
};

/**
 * The state of a card's move to another cell. The keyboard steps by cell index and not by
 * dnd-kit's pixel coordinates, because the target row may not be rendered yet.
 */
export function useCardMove({ rows, dates, onMove }: CardMoveOptions) {
  const { dir } = useDirection();
  const [move, setMove] = useState<CardMove | null>(null);

  function startMove(assignment: Assignment, input: CardMove['input']) {
    const { employeeId, date } = assignment;
    setMove({ assignment, input, target: { employeeId, date } });
  }

  function setTarget(target: CellPosition | null) {
    setMove(current => current && { ...current, target });
  }

  function cancelMove() {
    setMove(null);
  }

  function finishMove(target: CellPosition | null) {
    if (move && target) onMove(move.assignment, target);
    setMove(null);
  }

  function getAdjacentCell(from: CellPosition, [rowStep, dayStep]: [number, number]) {
    const rowIndex = rows.findIndex(row => row.employee.id === from.employeeId) + rowStep;
    const dayIndex = dates.indexOf(from.date) + (dir === 'rtl' ? -dayStep : dayStep);
    return rows[clamp(rowIndex, 0, rows.length - 1)]?.cells[clamp(dayIndex, 0, 6)] ?? from;
  }

  /** Space picks up; the arrow keys choose a cell; Space or Enter drops; Escape cancels. */
  function handleMoveKey(event: KeyboardEvent, assignment: Assignment) {
    const step = stepsByKey[event.key];
    if (!move?.target) {
      if (event.key !== ' ' || !isMovable(assignment)) return;
      startMove(assignment, 'keyboard');
    } else if (step) setTarget(getAdjacentCell(move.target, step));
    else if (event.key === ' ' || event.key === 'Enter') finishMove(move.target);
    else if (event.key === 'Escape') cancelMove();
    else return;
    event.preventDefault();
  }

  return { move, startMove, setTarget, finishMove, cancelMove, handleMoveKey };
}
