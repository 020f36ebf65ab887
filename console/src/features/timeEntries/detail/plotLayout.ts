export type Position = { lat: number; lng: number };

export type PlotFix = Position & { number: number; accuracyM: number; isFlagged: boolean };

/** Fixes at one spot. Lengths are in plot units: the site is at 0,0 and the edge 100 away. */
export type PlotMarker = {
  x: number;
  y: number;
  numbers: number[];
  accuracyRadius: number;
  isFlagged: boolean;
  /** The fix lies beyond the edge, in the marker's direction. */
  isClamped: boolean;
};

const metersPerDegree = 111_195;
const maxMarkerDistance = 82;
const minMarkerSpacing = 22;
/** The plot zooms out for a distant fix only so far that the site's circle stays readable. */
const maxExtentInRadii = 4;

/** Projects `fixes` onto a plane around `site`, north up. */
export function layOutPlot(site: Position, radiusM: number, fixes: PlotFix[]) {
  const offsets = fixes.map(fix => {
    const eastM = (fix.lng - site.lng) * metersPerDegree * Math.cos((site.lat * Math.PI) / 180);
    const northM = (fix.lat - site.lat) * metersPerDegree;
    return { fix, eastM, northM, distanceM: Math.hypot(eastM, northM) };
  });
  const extentM = Math.min(
    Math.max(radiusM * 1.1, ...offsets.map(offset => offset.distanceM)),
    radiusM * maxExtentInRadii,
  );
  const unitsPerMeter = maxMarkerDistance / extentM;

  const markers: PlotMarker[] = [];
  for (const { fix, eastM, northM, distanceM } of offsets) {
    const isClamped = distanceM > extentM;
    const scale = isClamped ? maxMarkerDistance / distanceM : unitsPerMeter;
    const [x, y] = [eastM * scale, -northM * scale];
    const { isFlagged } = fix;
    const neighbor = markers.find(
      marker =>
        marker.isFlagged === isFlagged && Math.hypot(marker.x - x, marker.y - y) < minMarkerSpacing,
    );
    const accuracyRadius = isClamped ? 0 : fix.accuracyM * unitsPerMeter;
    if (neighbor) neighbor.numbers.push(fix.number);
    else markers.push({ x, y, numbers: [fix.number], accuracyRadius, isFlagged, isClamped });
  }
  return { siteRadius: radiusM * unitsPerMeter, markers };
}
