import { useTranslation } from 'react-i18next';
import classes from './FixPlot.module.css';
import { layOutPlot, type PlotFix, type PlotMarker, type Position } from './plotLayout';

const maxListedNumbers = 4;

function Marker({ marker }: { marker: PlotMarker }) {
  const { x, y, numbers, isFlagged, isClamped } = marker;
  const label = numbers.length > maxListedNumbers ? `${numbers[0]}…` : numbers.join('·');
  const width = 12 + 6 * label.length;
  const bearingDegrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return (
    <g className={classes.marker} data-flagged={isFlagged || undefined}>
      <circle className={classes.accuracy} cx={x} cy={y} r={marker.accuracyRadius} />
      {isFlagged && <line className={classes.ray} x2={x} y2={y} />}
      {isClamped && <path d="M-5-93 0-99 5-93Z" transform={`rotate(${bearingDegrees})`} />}
      <rect x={x - width / 2} y={y - 9} width={width} height={18} rx={9} />
      <text x={x} y={y}>
        {label}
      </text>
    </g>
  );
}

type FixPlotProps = { site: Position; radiusM: number; fixes: PlotFix[] };

/** The fixes against the site's radius, drawn without map tiles. */
export function FixPlot({ site, radiusM, fixes }: FixPlotProps) {
  const { t } = useTranslation('timeEntries');
  const { siteRadius, markers } = layOutPlot(site, radiusM, fixes);
  return (
    <figure className={classes.figure}>
      <svg viewBox="-104 -104 208 208" role="img" aria-label={t('locations.plot')}>
        <path className={classes.axes} d="M-104 0H104M0-104V104" />
        <circle className={classes.radius} r={siteRadius} />
        <circle className={classes.site} r={3} />
        {markers.map(marker => (
          <Marker key={marker.numbers[0]} marker={marker} />
        ))}
      </svg>
      <figcaption>{t('locations.radius', { radiusM })}</figcaption>
    </figure>
  );
}
