import type { NumberLocale } from '@quoin/contract/numberLocale';
import { readTypedNumber } from '@quoin/contract/typedNumber';
import type { z } from 'zod';

/** What a form's text comes to. There is a value only where there are no errors. */
export interface Reading<Value> {
  value?: Value;
  errors: Partial<Record<string, string>>;
}

type Rule = z.ZodType<string | undefined>;

/** Reads a form's fields by the contract's rules, and gathers an error for each that fails. */
export function startReading(locale: NumberLocale) {
  const errors: Reading<never>['errors'] = {};

  function refuse(field: string, message: string | undefined) {
    if (message) errors[field] ??= message;
  }

  function text(field: string, rule: Rule, typed: string) {
    const { data = '', error } = rule.safeParse(typed);
    if (error) refuse(field, typed.trim() === '' ? 'Fill this in.' : error.issues[0]?.message);
    return data;
  }

  function number(field: string, rule: Rule, typed: string) {
    const { value = '', error } = readTypedNumber(typed.replace(/%\s*$/, ''), locale);
    refuse(field, error);
    return text(field, rule, value);
  }

  const isSound = () => Object.keys(errors).length === 0;

  return {
    refuse,
    text,
    number,
    optionalNumber: (field: string, rule: Rule, typed: string) =>
      typed.trim() === '' ? undefined : number(field, rule, typed),
    isSound,
    finish: <Value>(value: Value): Reading<Value> => ({
      value: isSound() ? value : undefined,
      errors,
    }),
  };
}
