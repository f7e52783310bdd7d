import { getErrorMessage } from '../../errors';

const FILE_ERROR_MESSAGES = {
  import_not_utf8:
    'This isn’t a UTF-8 CSV file. In Excel, choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.',
  import_empty: 'This file has no rows of clients in it.',
  import_too_many_rows: 'This file has more than 20,000 rows. Split it, and import each part.',
  import_too_many_columns: 'This file has more than 250 columns. Delete those that you don’t need.',
  body_too_large: 'This file is larger than 25 MB. Delete the columns that you don’t need.',
  file_unreadable: 'This file couldn’t be opened. Check that it is still there, and try again.',
};

/** Whether the file is at fault, so that sending it again cannot succeed. */
export function isFileError(error) {
  return error.code in FILE_ERROR_MESSAGES || error.code === 'import_malformed';
}

export function describeImportError(error) {
  if (error.code === 'import_malformed') {
    return `Row ${error.details.rowNumber} can’t be read, usually because a quotation mark is missing or out of place. Fix it in a spreadsheet and save the file again.`;
  }
  return getErrorMessage(error, FILE_ERROR_MESSAGES);
}
