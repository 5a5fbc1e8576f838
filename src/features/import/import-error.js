/** A refusal of the user's file. `code` selects the message on the Import screen. */
export class ImportError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}
