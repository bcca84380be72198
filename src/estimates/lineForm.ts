import { quantityField } from '@quoin/contract/decimals';
import { writeForTyping } from '@quoin/contract/decimalText';
import {
  dimensionField,
  dimensionLabelField,
  netQuantity,
  type Dimension,
  type DimensionRow,
} from '@quoin/contract/dimensions';
import {
  descriptionField,
  lineNoteField,
  ownRateField,
  partQuantityField,
  SUM_UNIT,
  unitField,
  wasteField,
} from '@quoin/contract/estimateLines';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { lackingField, type DimensionField } from './dimensions';
import type { Item, Line, Part } from './line';
import { startReading } from '@/lib/reading';

type Reader = ReturnType<typeof startReading>;

const QUANTITY = quantityField();
const NET_QUANTITY = quantityField('The net quantity');

/** An own item starts as one of something, so that only its words and its rate need typing. */
const ONE_OF = { quantity: '1', unit: 'nr' };

export function toLineForm(line: Line, locale: NumberLocale) {
  const typed = (figure: string | null) => writeForTyping(figure ?? '', locale);
  const { quantity, unit } = line.costItemId || line.unit ? line : ONE_OF;
  const isAtBookRate = line.rate !== null && line.ownRate === null;
  return {
    ...line,
    unit,
    measuredBy: line.dimensions.length > 0 ? 'dimensions' : 'quantity',
    quantity: typed(quantity),
    wastePercent: typed(line.wastePercent),
    pricedBy: line.buildUp.length > 0 ? 'buildUp' : isAtBookRate ? 'book' : 'ownRate',
    ownRate: typed(line.ownRate),
    note: line.note ?? '',
    sectionId: line.sectionId ?? '',
  } as const;
}
export type LineForm = ReturnType<typeof toLineForm>;

/** Whether the line is one amount. A sum that another program gave a quantity keeps it. */
export function isPlainSum(form: Pick<LineForm, 'kind'>, was: Line) {
  const hadQuantity = was.quantity !== '1' || was.dimensions.length > 0 || was.wastePercent;
  const isNew = was.quantity === '';
  return (
    form.kind !== 'measured' &&
    !was.costItemId &&
    (was.kind === 'measured' || isNew || !hadQuantity)
  );
}

function readWords(read: Reader, item: Pick<Item, 'costItemId' | 'description' | 'unit'>) {
  if (item.costItemId) return {};
  return {
    description: read.text('description', descriptionField, item.description),
    unit: read.text('unit', unitField, item.unit),
  };
}

function readMeasure(read: Reader, { measuredBy, quantity, dimensions, ...form }: LineForm) {
  const waste = read.optionalNumber('wastePercent', wasteField, form.wastePercent);
  const wastePercent = Number(waste) > 0 ? waste! : null;
  if (measuredBy === 'quantity') {
    return { quantity: read.number('quantity', QUANTITY, quantity), dimensions: [], wastePercent };
  }
  if (dimensions.length === 0) read.refuse('dimensions', 'Add at least one row.');
  dimensions.forEach((row, index) => {
    const lacking = form.unit.trim() && lackingField(form.unit, row);
    const name = row.label || `Row ${index + 1}`;
    if (lacking)
      read.refuse(
        'dimensions',
        `${name} is in ${row.measuredUnit}. Tap it and fill in “${lacking.label}”.`,
      );
  });
  const net = read.text('dimensions', NET_QUANTITY, netQuantity(dimensions));
  return { quantity: net, dimensions, wastePercent };
}

export function readLineForm(form: LineForm, was: Line, locale: NumberLocale) {
  const read = startReading(locale);
  const { kind, pricedBy, buildUp } = form;
  const isSum = isPlainSum(form, was);
  const sumUnit = was.kind === 'measured' ? SUM_UNIT : was.unit;
  if (pricedBy === 'buildUp' && buildUp.length === 0)
    read.refuse('buildUp', 'Add at least one part.');
  return read.finish<Line>({
    ...was,
    kind,
    ...readWords(read, isSum ? { ...form, unit: sumUnit } : form),
    ...(isSum ? { quantity: '1', dimensions: [], wastePercent: null } : readMeasure(read, form)),
    ownRate: pricedBy === 'ownRate' ? read.number('ownRate', ownRateField, form.ownRate) : null,
    buildUp: pricedBy === 'buildUp' ? buildUp : [],
    note: read.text('note', lineNoteField, form.note) || null,
    sectionId: form.sectionId || null,
  });
}

export type RowForm = Record<Dimension | 'label', string> & {
  deduct: boolean;
  taken?: Pick<DimensionRow, 'measurementId' | 'measured' | 'measuredUnit'>;
};

export function toRowForm(row: DimensionRow, locale: NumberLocale): RowForm {
  const typed = (figure = '') => writeForTyping(figure, locale);
  const { measurementId, measured, measuredUnit } = row;
  return {
    ...(measurementId && { taken: { measurementId, measured, measuredUnit } }),
    label: row.label ?? '',
    count: typed(row.count),
    length: typed(row.length),
    width: typed(row.width),
    depth: typed(row.depth),
    deduct: row.deduct ?? false,
  };
}

/** A wall with a length and no height would pass for an area, so its lengths go together. */
export function readRowForm(form: RowForm, fields: DimensionField[], locale: NumberLocale) {
  const read = startReading(locale);
  const isFilled = ({ key }: DimensionField) => form[key].trim() !== '';
  const hasLength = fields.some((field) => field.unit && isFilled(field));
  const needed = fields.filter(
    (field) => field.isNeeded || isFilled(field) || (hasLength && field.unit),
  );
  if (needed.length === 0 && !form.taken)
    read.refuse((fields[1] ?? fields[0]!).key, 'Enter a number.');

  const label = read.text('label', dimensionLabelField, form.label);
  const figures = needed.map(({ key, label: name }) => [
    key,
    read.number(key, dimensionField(name), form[key]),
  ]);
  return read.finish<DimensionRow>({
    ...(label && { label }),
    ...form.taken,
    ...Object.fromEntries(figures),
    ...(form.deduct && { deduct: true }),
  });
}

export function toPartForm(part: Part, locale: NumberLocale) {
  const typed = (figure: string | null) => writeForTyping(figure ?? '', locale);
  return { ...part, quantity: typed(part.quantity), ownRate: typed(part.ownRate) };
}

export function readPartForm(form: ReturnType<typeof toPartForm>, locale: NumberLocale) {
  const read = startReading(locale);
  const readRate = form.rate === null ? read.number : read.optionalNumber;
  return read.finish<Part>({
    ...form,
    ...readWords(read, form),
    quantity: read.number('quantity', partQuantityField, form.quantity),
    ownRate: readRate('ownRate', ownRateField, form.ownRate) ?? null,
  });
}
