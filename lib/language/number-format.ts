/** Groups the digits of a non-negative integer in threes. */
export function formatInteger(value: number, separator = ","): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, separator);
}
