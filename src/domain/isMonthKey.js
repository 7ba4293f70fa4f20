/** Whether `text` is a valid `YYYY-MM`. */
export function isMonthKey(text) {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
}
