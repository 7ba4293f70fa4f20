import { createClampedBox, estimateTextSize, hasOverlap } from './boxes';

const MAX_ROW_COUNT = 3;
const LABEL_HEIGHT_EM = 1.6;
const LABEL_PADDING_EM = 0.4;
const LABEL_GAP = 2;

function getLabelSize(text, fontSize) {
  const width = estimateTextSize(text, fontSize).width + 2 * LABEL_PADDING_EM * fontSize;
  return { width, height: LABEL_HEIGHT_EM * fontSize };
}

/** The first free row of each box, or -1. Later boxes are assigned first, so they keep a row. */
function assignRowIndexes(boxes) {
  const rows = Array.from({ length: MAX_ROW_COUNT }, () => []);
  for (const box of [...boxes].reverse()) {
    rows.find((rowBoxes) => !hasOverlap(box, rowBoxes, LABEL_GAP))?.push(box);
  }
  return boxes.map((box) => rows.findIndex((rowBoxes) => rowBoxes.includes(box)));
}

/**
 * Stacks the labels of the dose changes in rows above the plot. Labels that together exceed the
 * chart's width omit their unit, and a marker's `label` is null when every row is occupied.
 * @returns {{ markers: { x: number, label: object | null }[], height: number, hasUnits: boolean }}
 */
export function layoutDoseMarkers(timeScale, { doseChanges, width, fontSize, formatter }) {
  const totalWidth = doseChanges
    .map(({ toMcg }) => getLabelSize(formatter.formatDose(toMcg), fontSize).width)
    .reduce((sum, labelWidth) => sum + labelWidth, 0);
  const hasUnits = totalWidth <= width;
  const formatAmount = hasUnits ? formatter.formatDose : formatter.formatNumber;

  const anchors = doseChanges.map(({ date, toMcg }) => ({
    x: timeScale(new Date(date)),
    text: formatAmount(toMcg),
  }));
  const getBox = ({ x, text }, y) =>
    createClampedBox({ x, y }, getLabelSize(text, fontSize), width);
  const rowIndexes = assignRowIndexes(anchors.map((anchor) => getBox(anchor, 0)));
  const rowHeight = LABEL_HEIGHT_EM * fontSize + LABEL_GAP;
  const height = (Math.max(-1, ...rowIndexes) + 1) * rowHeight;

  const markers = anchors.map((anchor, index) => {
    if (rowIndexes[index] === -1) return { x: anchor.x, label: null };
    const box = getBox(anchor, height - (rowIndexes[index] + 0.5) * rowHeight);
    return { x: anchor.x, label: { kind: 'dose', text: anchor.text, box } };
  });
  return { markers, height, hasUnits };
}
