import { useDraggable, useDroppable } from '@dnd-kit/core';
import { CalendarX } from 'lucide-react';
import { memo, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { AbsenceCard, AssignmentCard, MovingCard } from '../cards';
import { EmployeeLabel } from '../EmployeeLabel';
import type { OpenDialog } from '../planDialog';
import { countCards, type Assignment, type PlanCell, type PlanRow } from '../schedule';
import classes from './PlanGrid.module.css';
import { isMovable } from './useCardMove';

/** A card's height and the gap below it, as in cards.module.css and PlanGrid.module.css. */
const cardPitchPx = 49;
const cellPaddingPx = 6;
const addButtonHeightPx = 28;
const minRowHeightPx = 92;

export const moveInstructionsId = 'plan-move-instructions';

export type DayKind = 'today' | 'off' | 'regular';

export function getRowHeight(row: PlanRow): number {
  const cardCount = Math.max(...row.cells.map(countCards));
  return Math.max(minRowHeightPx, cellPaddingPx + cardCount * cardPitchPx + addButtonHeightPx);
}

// dnd-kit re-renders every user of its hooks during a drag. These two wrappers keep that cheap, as
// their children stay the same elements.

function Draggable({ assignment, children }: { assignment: Assignment; children: ReactNode }) {
  const { setNodeRef, listeners } = useDraggable({
    id: assignment.id,
    data: { assignment },
    disabled: !isMovable(assignment),
  });
  return (
    <div ref={setNodeRef} {...listeners}>
      {children}
    </div>
  );
}

function DroppableCell(props: { cell: PlanCell; dayKind?: DayKind; children: ReactNode }) {
  const { employeeId, date } = props.cell;
  const { setNodeRef } = useDroppable({ id: `${employeeId} ${date}`, data: { employeeId, date } });
  return (
    <div ref={setNodeRef} role="cell" className={classes.cell} data-day={props.dayKind}>
      {props.children}
    </div>
  );
}

type GridRowProps = {
  row: PlanRow;
  index: number;
  top: number;
  height: number;
  dayKinds: DayKind[];
  defaultDate: string;
  /** The card that is being moved, if it comes from this row or is aimed at it. */
  movingAssignment?: Assignment;
  targetDate?: string;
  openDialog: OpenDialog;
  onCardKeyDown: (event: KeyboardEvent, assignment: Assignment) => void;
};

export const GridRow = memo(function GridRow(props: GridRowProps) {
  const { row, top, height, movingAssignment, targetDate, openDialog, onCardKeyDown } = props;
  const { id: employeeId, name, active } = row.employee;
  const { t } = useTranslation(['plan', 'common']);
  const formatter = useFormatter();

  function renderCard(assignment: Assignment) {
    const movable = isMovable(assignment);
    return (
      <Draggable key={assignment.id} assignment={assignment}>
        <AssignmentCard
          {...{ assignment, formatter, t }}
          data-moving={assignment.id === movingAssignment?.id || undefined}
          aria-describedby={movable ? moveInstructionsId : undefined}
          onClick={() => openDialog({ type: 'assignment', assignment })}
          onKeyDown={event => onCardKeyDown(event, assignment)}
          // Firefox clicks a button when Space is released, even if its keydown was prevented.
          onKeyUp={event => event.key === ' ' && movable && event.preventDefault()}
        />
      </Draggable>
    );
  }

  function renderPreview(cell: PlanCell) {
    if (!movingAssignment || cell.date !== targetDate) return null;
    const ownIndex = cell.assignments.findIndex(({ id }) => id === movingAssignment.id);
    const slotIndex = countCards(cell) - (ownIndex < 0 ? 0 : cell.assignments.length - ownIndex);
    const slotTop = Math.min(cellPaddingPx + slotIndex * cardPitchPx, height - cardPitchPx);
    return (
      <div className={classes.previewSlot} style={{ top: slotTop }}>
        <MovingCard variant="preview" assignment={movingAssignment} formatter={formatter} />
      </div>
    );
  }

  // The header's buttons do the same as those with tabIndex -1, without 8 tab stops a row.
  return (
    <div
      role="row"
      aria-rowindex={props.index + 2}
      className={classes.employeeRow}
      style={{ top, height }}
    >
      <div role="rowheader" className={classes.employee}>
        <EmployeeLabel row={row} />
        {active && (
          <button
            type="button"
            tabIndex={-1}
            className={classes.absenceButton}
            title={t('absence.recordFor', { name })}
            aria-label={t('absence.recordFor', { name })}
            onClick={() => openDialog({ type: 'newAbsence', employeeId, date: props.defaultDate })}
          >
            <CalendarX size={14} />
          </button>
        )}
      </div>
      {row.cells.map((cell, dayIndex) => {
        const { date, absence } = cell;
        return (
          <DroppableCell key={date} cell={cell} dayKind={props.dayKinds[dayIndex]}>
            {absence && (
              <AbsenceCard
                absence={absence}
                onClick={() => openDialog({ type: 'absence', absence })}
              />
            )}
            {cell.assignments.map(renderCard)}
            {active && (
              <button
                type="button"
                tabIndex={-1}
                className={classes.addButton}
                aria-label={t('addFor', { name, day: formatter.formatDate(date, 'weekday') })}
                onClick={() => openDialog({ type: 'newAssignment', employeeId, date })}
              >
                +
              </button>
            )}
            {renderPreview(cell)}
          </DroppableCell>
        );
      })}
    </div>
  );
});
