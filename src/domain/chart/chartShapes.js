// A shape is `{ tag, attributes, text?, isBold? }`: an SVG element with camelCase attribute names.

const BASELINE_OFFSET_EM = 0.35;
const LINE_WIDTH_EM = 0.2;
const DENSE_LINE_WIDTH_EM = 0.12;
const TICK_LENGTH_EM = 0.35;
const TRIANGLE_SCALE = 1.25;

export function getChartColors(theme) {
  return {
    line: theme.primary,
    pointFill: theme.surface,
    band: theme.band,
    bandEdge: theme.bandStrong,
    grid: theme.border,
    tickMark: theme.borderStrong,
    doseLine: theme.breakfast.foreground,
    doseFill: theme.breakfast.track,
    doseText: theme.text,
    tickText: theme.textMuted,
    plotText: theme.primary,
  };
}

function createRect({ left, top, right, bottom }, attributes) {
  const frame = { x: left, y: top, width: right - left, height: bottom - top };
  return { tag: 'rect', attributes: { ...frame, ...attributes } };
}

function createPath(commands, attributes) {
  return { tag: 'path', attributes: { d: commands.join(' '), fill: 'none', ...attributes } };
}

function listBackgroundShapes({ plot, band, gridLines }, colors) {
  const getLineCommand = (y) => `M${plot.left},${y} H${plot.right}`;
  const gridCommands = gridLines.map(({ y }) => getLineCommand(y));
  const grid = createPath(gridCommands, { stroke: colors.grid });
  if (!band) return [grid];
  return [
    grid,
    createRect(band, { fill: colors.band }),
    createPath([band.top, band.bottom].map(getLineCommand), { stroke: colors.bandEdge }),
  ];
}

function createTickMarks({ plot, labels, fontSize }, colors) {
  const commands = labels
    .filter(({ kind }) => kind === 'timeTick')
    .map(({ tickX }) => `M${tickX},${plot.bottom} v${TICK_LENGTH_EM * fontSize}`);
  return createPath(commands, { stroke: colors.tickMark });
}

function listDoseShapes({ plot, doseMarkers, labels }, colors) {
  const lines = doseMarkers.map(({ x, label }) =>
    createPath([`M${x},${label?.box.bottom ?? plot.top}`, `V${plot.bottom}`], {
      stroke: colors.doseLine,
      strokeDasharray: '3 4',
    }),
  );
  const labelBackgrounds = labels
    .filter(({ kind }) => kind === 'dose')
    .map(({ box }) => createRect(box, { rx: (box.bottom - box.top) / 2, fill: colors.doseFill }));
  return [...lines, ...labelBackgrounds];
}

/** A result such as <0.01 is a triangle at its limit, pointing to the side of the true value. */
function createPointShape({ x, y, labResult }, radius, attributes) {
  if (!labResult.comparator) {
    return { tag: 'circle', attributes: { cx: x, cy: y, r: radius, ...attributes } };
  }
  const size = radius * TRIANGLE_SCALE;
  const tipOffset = labResult.comparator === '<' ? size : -size;
  const commands = [`M${x - size},${y - tipOffset}`, `H${x + size}`, `L${x},${y + tipOffset}`, 'Z'];
  return createPath(commands, attributes);
}

function listResultShapes({ points, pointRadius, isDense, fontSize }, colors) {
  const stroke = {
    stroke: colors.line,
    strokeWidth: (isDense ? DENSE_LINE_WIDTH_EM : LINE_WIDTH_EM) * fontSize,
    strokeLinejoin: 'round',
  };
  const lineCommands = points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x},${y}`);
  const pointAttributes = { ...stroke, fill: colors.pointFill };
  return [
    createPath(lineCommands, stroke),
    ...points.map((point) => createPointShape(point, pointRadius, pointAttributes)),
  ];
}

function createTextShape({ kind, text, box }, fontSize, colors) {
  const isTick = kind === 'valueTick' || kind === 'timeTick';
  const boldFill = kind === 'dose' ? colors.doseText : colors.plotText;
  const alignment =
    kind === 'valueTick'
      ? { x: box.right, textAnchor: 'end' }
      : { x: (box.left + box.right) / 2, textAnchor: 'middle' };
  const y = (box.top + box.bottom) / 2 + BASELINE_OFFSET_EM * fontSize;
  const attributes = { ...alignment, y, fontSize, fill: isTick ? colors.tickText : boldFill };
  return { tag: 'text', attributes, text, isBold: !isTick };
}

/** The shapes that draw `geometry`, back to front. */
export function listChartShapes(geometry, colors) {
  return [
    ...listBackgroundShapes(geometry, colors),
    createTickMarks(geometry, colors),
    ...listDoseShapes(geometry, colors),
    ...listResultShapes(geometry, colors),
    ...geometry.labels.map((label) => createTextShape(label, geometry.fontSize, colors)),
  ];
}
