import escapeHtml from 'escape-html';

/** Markup that is safe to insert into other markup. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | null;

/** A template tag that escapes every value that is not itself `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}
