const names = new Intl.DisplayNames('en-GB', { type: 'currency' });

/** Each code with its name, as suggestions for a currency field. */
export const CURRENCIES = Intl.supportedValuesOf('currency').map((code) => [code, names.of(code)]);
