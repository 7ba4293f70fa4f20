import escapeHtml from 'escape-html';

/** Text that is inserted into the document without escaping. */
export class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

/**
 * A template tag that escapes every value except nested Markup. Arrays are concatenated, and null,
 * undefined and false are omitted.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
