import {
  DndContext,
  DragOverlay,
  MouseSensor,
  pointerWithin,
  TouchSensor,
  useSensor,
  useSensors,
  type Over,
} from '@dnd-kit/core';
import { VisuallyHidden } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { useEffect, useMemo, useRef, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useDeleteAssignment } from '../assignment/useDeleteAssignment';
import { MovingCard } from '../cards';
import type { OpenDialog } from '../planDialog';
import type { Assignment, CellPosition, PlanRow, Schedule } from '../schedule';
import { useVirtualRows } from '../useVirtualRows';
import { getRowHeight, GridRow, moveInstructionsId, type DayKind } from './GridRow';
import classes from './PlanGrid.module.css';
import { HeaderRow, TotalsRow } from './summaryRows';
import { useCardMove } from './useCardMove';

const saturdayIndex = 5;
const mouseOptions = { activationConstraint: { distance: 5 } };
const touchOptions = { activationConstraint: { delay: 250, tolerance: 8 } };

// The grid announces moves itself, in the user's language and for the keyboard too.
const announceNothing = () => undefined;
const accessibility = {
  restoreFocus: false,
  screenReaderInstructions: { draggable: '' },
  announcements: {
    onDragStart: announceNothing,
    onDragOver: announceNothing,
    onDragEnd: announceNothing,
    onDragCancel: announceNothing,
  },
};

function getCellPosition(over: Over | null): CellPosition | null {
  return (over?.data.current as CellPosition | undefined) ?? null;
}

type PlanGridProps = {
  rows: PlanRow[];
  dates: string[];
  defaultDate: string;
  holidays: Schedule['holidays'];
  onMove: (assignment: Assignment, target: CellPosition) => void;
  openDialog: OpenDialog;
};

export function PlanGrid(props: PlanGridProps) {
  const { rows, dates, defaultDate, holidays, onMove, openDialog } = props;
  const { t } = useTranslation(['plan', 'common']);
  const formatter = useFormatter();
  const today = useToday();
  const deleteAssignment = useDeleteAssignment();
  const sensors = useSensors(
    useSensor(MouseSensor, mouseOptions),
    useSensor(TouchSensor, touchOptions),
  );
  const { move, startMove, setTarget, finishMove, cancelMove, handleMoveKey } = useCardMove({
    rows,
    dates,
    onMove,
  });
  const sourceIndex = rows.findIndex(row => row.employee.id === move?.assignment.employeeId);
  const targetIndex = rows.findIndex(row => row.employee.id === move?.target?.employeeId);
  const rowHeights = useMemo(() => rows.map(getRowHeight), [rows]);
  const { containerRef, totalHeight, virtualRows, scrollToIndex } = useVirtualRows(
    rowHeights,
    sourceIndex,
  );
  const dayKinds = useMemo(
    () =>
      dates.map((date, dayIndex): DayKind => {
        if (date === today) return 'today';
        const isOff = dayIndex >= saturdayIndex || holidays.some(holiday => holiday.date === date);
        return isOff ? 'off' : 'regular';
      }),
    [dates, holidays, today],
  );

  const isKeyboardMove = move?.input === 'keyboard';
  useEffect(() => {
    if (isKeyboardMove && targetIndex >= 0) scrollToIndex(targetIndex);
  }, [isKeyboardMove, targetIndex, scrollToIndex]);

  // A moved card is mounted anew in its cell, which would drop the focus to the body.
  const keyboardCardId = useRef<string | null>(null);
  useEffect(() => {
    if (!keyboardCardId.current || document.activeElement !== document.body) return;
    const selector = `[data-assignment-id="${keyboardCardId.current}"]`;
    containerRef.current?.querySelector<HTMLElement>(selector)?.focus({ preventScroll: true });
    keyboardCardId.current = null;
  }, [rows, containerRef]);

  const onCardKeyDown = useCallbackRef((event: KeyboardEvent, assignment: Assignment) => {
    keyboardCardId.current = move ? assignment.id : null;
    if (event.key === 'Delete' && !move && !event.repeat) void deleteAssignment(assignment);
    else handleMoveKey(event, assignment);
  });

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={pointerWithin}
      accessibility={accessibility}
      onDragStart={({ active }) => startMove(active.data.current?.assignment, 'pointer')}
      onDragOver={({ over }) => setTarget(getCellPosition(over))}
      onDragEnd={({ over }) => finishMove(getCellPosition(over))}
      onDragCancel={cancelMove}
    >
      <div
        role="table"
        aria-label={t('common:navigation.plan')}
        aria-rowcount={rows.length + 2}
        className={classes.grid}
        data-moving={move ? '' : undefined}
        onBlur={isKeyboardMove ? cancelMove : undefined}
      >
        <HeaderRow dates={dates} dayKinds={dayKinds} holidays={holidays} />
        <div
          ref={containerRef}
          role="rowgroup"
          className={classes.body}
          style={{ height: totalHeight }}
        >
          {virtualRows.map(({ index, top, height }) => {
            const row = rows[index];
            const isInvolved = index === sourceIndex || index === targetIndex;
            return (
              row && (
                <GridRow
                  key={row.employee.id}
                  movingAssignment={isInvolved ? move?.assignment : undefined}
                  targetDate={index === targetIndex ? move?.target?.date : undefined}
                  {...{ row, index, top, height, dayKinds, defaultDate, openDialog, onCardKeyDown }}
                />
              )
            );
          })}
        </div>
        <TotalsRow rows={rows} dayKinds={dayKinds} />
      </div>
      <DragOverlay dropAnimation={null}>
        {move && <MovingCard variant="lifted" assignment={move.assignment} formatter={formatter} />}
      </DragOverlay>
      <p id={moveInstructionsId} className={classes.instructions}>
        {t('move.instructions')}
      </p>
      <VisuallyHidden aria-live="assertive">
        {move?.target &&
          t('move.target', {
            name: rows[targetIndex]?.employee.name,
            date: formatter.formatDate(move.target.date, 'long'),
          })}
      </VisuallyHidden>
    </DndContext>
  );
}
