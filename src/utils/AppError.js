/**
 * An error whose cause the user is told. The code "import.fileTooLarge" selects the translation
 * "import.errors.fileTooLarge", which is interpolated with `values`.
 */
export class AppError extends Error {
  constructor(code, message, { values = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

// SQLite, POSIX, Foundation and browsers each word a full disk differently.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;

export function getErrorMessage(t, error) {
  if (error instanceof AppError) {
    const [featureName, errorName] = error.code.split('.');
    return t(`${featureName}.errors.${errorName}`, error.values);
  }
  if (STORAGE_FULL_PATTERN.test(error?.message)) return t('common.errors.storageFull');
  return t('common.errors.unexpected');
}
