// A box is `{ left, top, right, bottom }`. A label is `{ kind, text, box }`, centred in its box.

// SVG text cannot be measured before it is drawn. These widths, in em, cover the bold weights of
// Figtree and of the system fonts in the report.
const NARROW_CHARACTERS = ' .,ijlI';
const WIDE_CHARACTERS = 'mwMW';
const LINE_HEIGHT_EM = 1.1;

function getCharacterWidthEm(character) {
  if (NARROW_CHARACTERS.includes(character)) return 0.3;
  return WIDE_CHARACTERS.includes(character) ? 0.9 : 0.64;
}

export function estimateTextSize(text, fontSize) {
  const widthEm = [...text].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
  return { width: widthEm * fontSize, height: LINE_HEIGHT_EM * fontSize };
}

export function createBox({ x, y }, { width, height }) {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/** `createBox`, shifted horizontally to stay between 0 and `chartWidth`. */
export function createClampedBox({ x, y }, size, chartWidth) {
  const clampedX = Math.min(Math.max(x, size.width / 2), chartWidth - size.width / 2);
  return createBox({ x: clampedX, y }, size);
}

/** True when `box` is closer than `minGap` to any of `otherBoxes`. */
export function hasOverlap(box, otherBoxes, minGap = 0) {
  return otherBoxes.some(
    (otherBox) =>
      box.left < otherBox.right + minGap &&
      box.right > otherBox.left - minGap &&
      box.top < otherBox.bottom + minGap &&
      box.bottom > otherBox.top - minGap,
  );
}

export function isInsideBox(box, outerBox) {
  return (
    box.left >= outerBox.left &&
    box.right <= outerBox.right &&
    box.top >= outerBox.top &&
    box.bottom <= outerBox.bottom
  );
}

function isCrossedBySegment(box, start, end) {
  if (end.x < box.left || start.x > box.right) return false;
  const getY = (x) => start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
  const entryY = start.x < box.left ? getY(box.left) : start.y;
  const exitY = end.x > box.right ? getY(box.right) : end.y;
  return Math.min(entryY, exitY) < box.bottom && Math.max(entryY, exitY) > box.top;
}

/** @param {{ x: number, y: number }[]} points A polyline in ascending order of x. */
export function isCrossedByLine(box, points) {
  return points.slice(1).some((end, index) => isCrossedBySegment(box, points[index], end));
}
