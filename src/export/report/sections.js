import { html } from './html';

/** Report dates always include the year, because the report may be read in a later one. */
export const DATE_STYLE = 'shortWithYear';
export const MISSING_VALUE = '–';

export function renderHeading(title, aside) {
  return html`<div class="heading">
    <h2>${title}</h2>
    <div class="muted">${aside}</div>
  </div>`;
}

/** Keeps `heading` on the page of the first item. WebKit ignores `break-after: avoid`. */
export function renderHeadedList(heading, [firstItem, ...otherItems]) {
  return html`<div class="unbreakable">${heading}${firstItem}</div>
    ${otherItems}`;
}

/** One paragraph for each of `lines` that is not null or false. */
export function renderCaptions(lines) {
  return lines.filter(Boolean).map((line) => html`<p class="caption">${line}</p>`);
}

/** @param {(string | null | false)[]} tile.captions */
export function renderTile({ title, figure, text, captions }) {
  return html`<div class="tile">
    <p class="caption">${title}</p>
    <p class="tile-value">${figure && html`<strong>${figure}</strong>`} ${text}</p>
    ${renderCaptions(captions)}
  </div>`;
}

export function renderNote({ note }) {
  return note !== '' && html`<p class="note">${note}</p>`;
}

/** @param {number} fraction From 0 to 1. */
export function renderBar(fraction) {
  return html`<div class="bar"><div style="width: ${(100 * fraction).toFixed(1)}%"></div></div>`;
}
