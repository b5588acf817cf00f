import { AppError } from '../../utils/AppError';

/** An error is stored by code, so that it is shown in whichever language is chosen later. */
export function serializeError(error) {
  const { code, values, message } = error;
  return error instanceof AppError ? { code, values, message } : { message };
}

export function deserializeError({ code, values, message }) {
  return code ? new AppError(code, message, { values }) : new Error(message);
}
