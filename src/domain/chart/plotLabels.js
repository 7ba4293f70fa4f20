import { sortByFields } from '../../utils/sortByFields';
import { createBox, estimateTextSize, hasOverlap, isCrossedByLine, isInsideBox } from './boxes';

const LABEL_GAP = 1.5;
const POINT_CLEARANCE = 3;
const BAND_LABEL_INSET = 4;
// [x, y] directions from a point to its label, in order of preference.
const LABEL_DIRECTIONS = [
  [0, -1],
  [-0.4, -1],
  [0.4, -1],
  [0, 1],
  [-0.8, -1],
  [0.8, -1],
  [-0.8, 1],
  [0.8, 1],
  [-1, 0.3],
  [1, 0.3],
];

/** In order of priority. A dense chart labels only its latest, highest and lowest results. */
function selectLabelledPoints({ points, isDense }) {
  const sortedPoints = sortByFields(points, 'y');
  const keyPoints = [points.at(-1), sortedPoints[0], sortedPoints.at(-1)].filter(Boolean);
  return new Set(isDense ? keyPoints : [...keyPoints, ...points]);
}

function listPointLabelBoxes(point, size, { plot, pointRadius }) {
  const offsetX = size.width / 2 + pointRadius + POINT_CLEARANCE;
  const offsetY = size.height / 2 + pointRadius + POINT_CLEARANCE;
  return LABEL_DIRECTIONS.map(([directionX, directionY]) =>
    createBox({ x: point.x + directionX * offsetX, y: point.y + directionY * offsetY }, size),
  ).filter((box) => isInsideBox(box, plot));
}

function listBandCornerBoxes(band, size) {
  const insetX = size.width / 2 + BAND_LABEL_INSET;
  const insetY = size.height / 2 + BAND_LABEL_INSET;
  return [band.bottom - insetY, band.top + insetY]
    .flatMap((y) => [band.left + insetX, band.right - insetX].map((x) => createBox({ x, y }, size)))
    .filter((box) => isInsideBox(box, band));
}

/** The labels inside the plot. One that would touch a point, a line or another label is omitted. */
export function buildPlotLabels(geometry, { bandText, fontSize, formatter }) {
  const { plot, band, points, pointRadius, doseMarkers } = geometry;
  const pointSize = { width: 2 * pointRadius, height: 2 * pointRadius };
  const bandEdges = band ? [band.top, band.bottom] : [];
  const occupiedBoxes = [
    ...points.map((point) => createBox(point, pointSize)),
    ...doseMarkers.map(({ x }) => ({ ...plot, left: x, right: x })),
    ...bandEdges.map((y) => ({ ...plot, top: y, bottom: y })),
  ];
  const labels = [];

  function addLabel(kind, text, listCandidateBoxes) {
    const box = listCandidateBoxes(estimateTextSize(text, fontSize)).find(
      (candidateBox) =>
        !hasOverlap(candidateBox, occupiedBoxes, LABEL_GAP) &&
        !isCrossedByLine(candidateBox, points),
    );
    if (!box) return;
    occupiedBoxes.push(box);
    labels.push({ kind, text, box });
  }

  for (const point of selectLabelledPoints(geometry)) {
    const text = formatter.formatLabValue(point.labResult);
    addLabel('result', text, (size) => listPointLabelBoxes(point, size, geometry));
  }
  if (band) addLabel('band', bandText, (size) => listBandCornerBoxes(band, size));
  return labels;
}
