const STATUS_CODE_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  not_found: 404,
  space_name_taken: 409,
  idempotency_conflict: 409,
  transcript_expired: 410,
  file_too_large: 413,
  not_chat_export: 422,
  no_recent_messages: 422,
  message_too_long: 422,
  space_limit_reached: 422,
  chat_limit_reached: 422,
  too_many_codes: 429,
  too_many_attempts: 429,
  too_many_imports: 429,
  too_many_requests: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
};

export const ERROR_CODES = Object.keys(STATUS_CODE_BY_ERROR_CODE);

/** An error whose `code` and `message` are sent to the client. `message` must not contain user text. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_CODE_BY_ERROR_CODE[code];
  }
}

/** Returns `record`, or throws not_found. Missing, expired and other users' records are indistinguishable. */
export function requireRecord(record, recordType, id) {
  if (!record) throw new ApiError('not_found', `${recordType} ${id} was not found`);
  return record;
}
