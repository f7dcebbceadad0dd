/** The text cut to a limit, ending in an ellipsis, and never inside an emoji's two halves. */
export function clipText(text, maxChars) {
  if (text.length <= maxChars) return text;
  const start = text.slice(0, maxChars - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${start.trimEnd()}…`;
}
