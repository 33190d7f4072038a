// HTML templates that escape every interpolated value, unless it is itself a template.

export interface Markup {
  readonly html: string;
}

/** false renders nothing, so a template can hold `condition && markup`. */
type MarkupValue = string | number | false | Markup | readonly Markup[];

function renderValue(value: MarkupValue): string {
  if (value === false) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'html' in value ? value.html : value.map(renderValue).join('');
}

export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const renderedValues = [...values.map(renderValue), ''];
  return { html: literals.map((literal, index) => literal + renderedValues[index]).join('') };
}
