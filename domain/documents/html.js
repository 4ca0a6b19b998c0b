// Markup in which every value is text, unless it was itself made by `html`.

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const render = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** A template tag. Lists are joined; null, undefined and false leave nothing. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + render(values[index - 1]) + part));
