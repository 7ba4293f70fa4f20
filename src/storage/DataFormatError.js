/** Stored or imported data that this version cannot open. `reason` selects the user's message. */
export class DataFormatError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'DataFormatError';
    this.reason = reason;
  }
}
