/** What Android and browsers, and what iOS, call the type of a file that the app writes. */
export const fileTypeOf = (name: string) =>
  name.endsWith('.csv')
    ? { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }
    : { mimeType: 'application/json', UTI: 'public.json' };
