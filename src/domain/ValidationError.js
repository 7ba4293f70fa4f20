/** Rejected user input. `messageKey` and `params` select the translated text for the user. */
export class ValidationError extends Error {
  constructor(messageKey, { params = {}, fieldName = null } = {}) {
    super(`Invalid input: ${messageKey}`);
    this.name = 'ValidationError';
    this.messageKey = messageKey;
    this.params = params;
    this.fieldName = fieldName;
  }
}
