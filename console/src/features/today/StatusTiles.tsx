import type { CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { groupStyles, type TodayItem } from './groups';
import classes from './Today.module.css';

const tileGroups = ['running', 'paused', 'late', 'missing', 'planned', 'done'] as const;

type StatusTilesProps = {
  items: TodayItem[];
  selectedGroup: string;
  /** Receives '' when the selected tile is pressed again. */
  onSelect: (group: string) => void;
};

/** The count of each group. A tile also filters the page to its group. */
export function StatusTiles({ items, selectedGroup, onSelect }: StatusTilesProps) {
  const { t } = useTranslation('today');
  return (
    <div className={classes.tiles}>
      {tileGroups.map(group => {
        const { tone, icon: Icon } = groupStyles[group];
        const itemCount = items.filter(item => item.group === group).length;
        const style = {
          '--tone-fill': `var(--kz-${tone}-fill)`,
          '--tone-text': `var(--kz-${tone}-text)`,
        } as CSSProperties;
        return (
          <button
            key={group}
            type="button"
            className={classes.tile}
            style={style}
            data-filled={itemCount > 0 || undefined}
            aria-pressed={group === selectedGroup}
            onClick={() => onSelect(group === selectedGroup ? '' : group)}
          >
            <span className={`${classes.tileCount} kz-numeric`}>{itemCount}</span>
            <Icon size={18} />
            <span className={classes.tileLabel}>{t(`groups.${group}`)}</span>
          </button>
        );
      })}
    </div>
  );
}
