/** Without it, Excel reads accented names in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function quoteField(value: string): string {
  // A spreadsheet shows a value that starts with an apostrophe as text.
  const text = FORMULA_PATTERN.test(value) ? `'${value}` : value;
  return `"${text.replaceAll('"', '""')}"`;
}

/** Returns `records` as RFC 4180 CSV, with the first record's keys as the header. */
export function formatCsv(records: readonly Record<string, string>[]): string {
  const header = Object.keys(records[0] ?? {});
  const rows = records.map((record) => header.map((key) => record[key] ?? ''));
  const lines = [header, ...rows].map((row) => row.map(quoteField).join(','));
  return BYTE_ORDER_MARK + lines.join('\r\n');
}
