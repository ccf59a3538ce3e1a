/**
 * Shortens `text` to `maxLength` UTF-16 code units, `ellipsis` included, without splitting a
 * surrogate pair.
 */
export function truncateText(text, maxLength, ellipsis = '…') {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength - ellipsis.length).replace(/[\uD800-\uDBFF]$/, '') + ellipsis;
}
