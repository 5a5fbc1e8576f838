/** A refusal of the user's file. `code` is 'not_chat_export' or 'no_recent_messages'. */
export class ExportError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ExportError';
    this.code = code;
  }
}
