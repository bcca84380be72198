import { fieldMessages } from '@quoin/contract/common';
import { decimalField, quantityField } from '@quoin/contract/decimals';
import { estimateNameField } from '@quoin/contract/estimates';
import { lineNoteField } from '@quoin/contract/estimateLines';
import { markupRequestSchema, type MarkupRequest } from '@quoin/contract/markups';
import { writeForTyping } from '@quoin/contract/decimalText';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { readTypedNumber } from '@quoin/contract/typedNumber';
import type { z } from 'zod';
import type { Line } from './content';
import {
  DIMENSIONS,
  multiply,
  readNote,
  writeNote,
  type DimensionKey,
  type Dimensions,
} from './dimensions';

/** What a form's text comes to. There is a value only where there are no errors. */
export interface Reading<Value> {
  value?: Value;
  errors: Partial<Record<string, string>>;
}

type Measure = Pick<Line, 'quantity' | 'note'>;

export type LineForm = Record<DimensionKey | 'quantity' | 'remark', string> & {
  method: 'quantity' | 'dimensions';
};

const QUANTITY = quantityField();
const DIMENSION = decimalField('This', { places: 6, digits: 9, sign: 'positive' });

function check(rule: z.ZodType<string>, text: string) {
  const { data, error } = rule.safeParse(text);
  return { value: data, error: error?.issues[0]?.message };
}

function checkNumber(rule: z.ZodType<string>, text: string, locale: NumberLocale) {
  const typed = readTypedNumber(text, locale);
  return typed.value === undefined ? typed : check(rule, typed.value);
}

export function toLineForm({ quantity, note }: Measure, locale: NumberLocale): LineForm {
  const { dimensions, remark } = readNote(note ?? '', quantity);
  const typed = (figure = '') => writeForTyping(figure, locale);
  return {
    method: dimensions ? 'dimensions' : 'quantity',
    quantity: typed(quantity),
    number: typed(dimensions?.number),
    length: typed(dimensions?.length),
    width: typed(dimensions?.width),
    depth: typed(dimensions?.depth),
    remark,
  };
}

/** A fault of the dimensions taken together is the error of `product`. */
export function readLineForm(form: LineForm, locale: NumberLocale): Reading<Measure> {
  const errors: Reading<Measure>['errors'] = {};
  const dimensions: Dimensions = {};

  function take(field: string, { value, error }: { value?: string; error?: string }) {
    if (error) errors[field] = error;
    return value;
  }

  function measure() {
    const filled = DIMENSIONS.filter(({ key }) => form[key].trim() !== '');
    if (filled.length === 0) return take('product', { error: 'Enter at least one figure.' });
    for (const { key } of filled) {
      dimensions[key] = take(key, checkNumber(DIMENSION, form[key], locale));
    }
    if (Object.keys(errors).length > 0) return undefined;
    return take('product', check(QUANTITY, multiply(dimensions)));
  }

  const quantity =
    form.method === 'quantity'
      ? take('quantity', checkNumber(QUANTITY, form.quantity, locale))
      : measure();
  const note = take('remark', check(lineNoteField, writeNote(dimensions, form.remark.trim())));
  const isValid = quantity !== undefined && note !== undefined;
  return { value: isValid ? { quantity, note: note || null } : undefined, errors };
}

export function readMarkupForm(form: MarkupRequest, locale: NumberLocale): Reading<MarkupRequest> {
  const typed = readTypedNumber(form.percent.replace(/%\s*$/, ''), locale);
  const { data, error } = markupRequestSchema.safeParse({ ...form, percent: typed.value });
  const errors = error ? fieldMessages(error) : {};
  return { value: data, errors: typed.error ? { ...errors, percent: typed.error } : errors };
}

export function readNameForm({ name }: { name: string }): Reading<string> {
  const { value, error } = check(estimateNameField, name);
  return { value, errors: { name: error } };
}
