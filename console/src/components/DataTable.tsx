import { UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { Tone } from '@klarzeit/common';
import type { MouseEvent, ReactNode } from 'react';
import classes from './DataTable.module.css';

export type Column<Row> = {
  key: string;
  header: string;
  render: (row: Row) => ReactNode;
  /**
   * On a phone each row is a card: `title` heads it, `selection` and `actions` flank the title,
   * `badges` is an unlabelled line, and other columns are labelled lines, left out when empty.
   * `title` is also the row's button.
   */
  role?: 'title' | 'selection' | 'actions' | 'badges';
  /** Aligns to the end, in tabular digits. */
  numeric?: boolean;
  width?: number | string;
  /** Replaces the text in the header row, such as a "select all" checkbox. */
  headerContent?: ReactNode;
};

type DataTableProps<Row> = {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** Marks a row with a bar in the tone's colour. */
  getRowTone?: (row: Row) => Tone | undefined;
  onRowClick?: (row: Row) => void;
};

function getCellProps<Row>(column: Column<Row>) {
  return {
    'data-label': column.header,
    'data-role': column.role,
    'data-numeric': column.numeric || undefined,
  };
}

/** False for a click on a control of the row, or on a menu or dialog portalled out of it. */
function isRowClick({ currentTarget, target }: MouseEvent): boolean {
  const element = target as Element;
  return currentTarget.contains(element) && !element.closest('a, button, input, label');
}

export function DataTable<Row>(props: DataTableProps<Row>) {
  const { label, columns, rows, getRowKey, getRowTone, onRowClick } = props;

  function renderHeader(column: Column<Row>) {
    const isHidden = column.role === 'actions' || column.role === 'selection';
    return isHidden ? <VisuallyHidden>{column.header}</VisuallyHidden> : column.header;
  }

  function renderCell(column: Column<Row>, row: Row) {
    if (column.role !== 'title' || !onRowClick) return column.render(row);
    return (
      <UnstyledButton className={classes.rowButton} onClick={() => onRowClick(row)}>
        {column.render(row)}
      </UnstyledButton>
    );
  }

  function renderRow(row: Row) {
    const tone = getRowTone?.(row);
    return (
      <tr
        key={getRowKey(row)}
        data-clickable={onRowClick ? true : undefined}
        data-tone={tone}
        style={tone && { borderInlineStartColor: `var(--kz-${tone}-text)` }}
        onClick={event => isRowClick(event) && onRowClick?.(row)}
      >
        {columns.map(column => (
          <td key={column.key} {...getCellProps(column)}>
            {renderCell(column, row)}
          </td>
        ))}
      </tr>
    );
  }

  return (
    <div className={classes.container}>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(column => (
              <th key={column.key} style={{ width: column.width }} {...getCellProps(column)}>
                {column.headerContent ?? renderHeader(column)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{rows.map(renderRow)}</tbody>
      </table>
    </div>
  );
}
