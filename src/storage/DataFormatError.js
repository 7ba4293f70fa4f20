/**
 * Stored or imported data that this version cannot open. `reason` selects the user's message, and
 * `path` lists the keys and indexes that lead to an invalid value.
 */
export class DataFormatError extends Error {
  constructor(reason, message, path = []) {
    super(message);
    this.name = 'DataFormatError';
    this.reason = reason;
    this.path = path;
  }
}
