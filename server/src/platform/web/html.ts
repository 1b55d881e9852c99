import escapeHtml from 'escape-html';

/** Markup that is safe to send. Create it with the `html` tag. */
export interface Html {
  readonly markup: string;
}

type Interpolation = Html | Html[] | string | number | false | null | undefined;

function renderValue(value: Interpolation): string {
  if (typeof value === 'string' || typeof value === 'number') {
    return escapeHtml(String(value));
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value ? value.markup : '';
}

/** A template tag that escapes every interpolated value except other `Html`. */
export const html = (
  strings: TemplateStringsArray,
  ...values: Interpolation[]
): Html => ({
  markup: String.raw({raw: strings}, ...values.map(renderValue)),
});
