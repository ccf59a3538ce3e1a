const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * Template tag that escapes every value except the result of another `html` template. Arrays are
 * concatenated; null, undefined and false render nothing. The template's indentation is dropped.
 */
export function html(strings, ...values) {
  const compactStrings = strings.map((string) => string.replace(/\s*\n\s*/g, ' '));
  return new Markup(String.raw({ raw: compactStrings }, ...values.map(serializeValue)));
}

/** Marks `source` as needing no escaping. It must never contain a user's text. */
export function createTrustedMarkup(source) {
  return new Markup(source);
}
