import type { ImportField } from '@quoin/contract/imports';

// Lists are comma-separated. Letter case, accents, punctuation and currency signs do not count.

const UNIT_RATE = `unit price, unit rate, unit cost, unit bid, price per, cost per, rate per, price each, unitario,
  unitaire, preço unit, valor unit, custo unit, precio unit, prix unit, prezzo unit, einheitspreis, einzelpreis,
  eenheidsprijs, harga satuan, birim fiyat, birim fiyatı, cena jednostkowa, cena jedn, đơn giá`;

/** Headings that name a field outright. */
export const HEADING_NAMES: Record<ImportField, string> = {
  ref: `ref, reference, ref no, boq ref, bill ref, item ref, item no, item nr, item number, item #, line, line no,
    line number, line #, line item, bid item, bid item no, s no, sl no, sr no, si no, sn, serial, serial no, pos, pos nr,
    position, oz, n° prix, lp, stt, № п/п, 序号`,
  code: `code, item code, cost code, rate code, product code, resource code, code no, sku, part no, part number, pay item,
    código, cod, codice, artikelnummer, artikelnr, art nr, clave, kod, kode, poz no, код, шифр, артикул, 编码, 项目编码, コード`,
  section: `section, section title, section name, heading, bill, bill name, element, trade, work section, schedule,
    chapter, division, category, etapa, capítulo, chapitre, lot, titel, abschnitt, gewerk, раздел`,
  category: `category, cat, trade, group, class, section, chapter, division, family, work type, discipline, categoria,
    catégorie, grupo, classe, familia, famille, capítulo, kategorie, gruppe, warengruppe, gewerk, категория, раздел, 类别, 分類`,
  description: `description, desc, descr, descriptions, item description, description of work, description of item,
    particulars, item name, product name, item of work, descrição, discriminação, descripción, concepto, désignation, libellé,
    beschreibung, bezeichnung, kurztext, descrizione, omschrijving, beskrivning, beskrivelse, opis, popis, uraian, açıklama,
    наименование, описание, 名称, 项目名称, 品名, الوصف, البيان`,
  quantity: `quantity, quantities, qty, qnty, quan, quant, qtd, qtde, quantidade, cantidad, cant, medición, metrado, quantité,
    qté, menge, anzahl, quantità, qtà, hoeveelheid, aantal, antal, mängd, ilość, množství, miktar, miktarı, khối lượng,
    количество, кол-во, 数量, 工程量, الكمية`,
  unit: `unit, units, uom, u of m, um, unit of measure, unit of measurement, measure, unidade, unidad, und, unid, un, ud,
    unité, u, einheit, einh, me, mengeneinheit, unità, eenheid, enhet, jm, mj, jednostka, birim, birimi, satuan, sat, đơn vị,
    ед изм, единица, 单位, 计量单位, 単位, الوحدة`,
  rate: `${UNIT_RATE}, rate, rates, price, cost, price unit, cost unit, rate unit, u price, u rate, total rate, rate total,
    all-in rate, wgt avg, wtd avg, weighted avg, weighted average, preço, preço unitário, custo, custo unitário,
    valor unitário, precio, precio unitario, p unit, prix, prix unitaire, pu, pu ht, preis, ep, prezzo, prezzo unitario,
    prijs, pris, à-pris, cena, fiyat, harga, цена, 单价, 综合单价, 単価, السعر, سعر الوحدة`,
  per: 'price basis, rate basis, per qty, price qty, pe, preiseinheit',
  amount: `amount, amt, total, total price, price total, total cost, cost total, total amount, line total, item total, subtotal,
    extension, ext, extended, extended price, ext price, value, sum, preço total, valor total, custo total, precio total,
    importe, parcial, montant, prix total, gesamtpreis, gesamt, gesamtbetrag, gp, betrag, summe, importo, totale, bedrag,
    totaal, belopp, wartość, tutar, jumlah harga, thành tiền, сумма, стоимость, 合价, 金额, 金額, الإجمالي`,
  rateDate: `rate date, price date, date, effective date, effective from, effective, valid from, as of, as at, updated,
    last updated, data, data base, fecha, datum, preisdatum, preisstand, дата, 日期, 日付`,
};

/** Words that give a longer heading its meaning. The first line that matches decides. */
export const HEADING_WORDS: [ImportField, string][] = [
  ['rateDate', 'date, dated, fecha, datum'],
  ['rate', UNIT_RATE],
  [
    'quantity',
    'quantity, quantities, qty, quant, qtd, qtde, quantidade, cantidad, quantité, menge, quantità, no of units',
  ],
  ['amount', 'amount, amt, total, extension, extended, ext, importe, montant, importo, сумма'],
  ['category', 'category, categoria, group, grupo, classe, trade, section, chapter name, division'],

  [
    'description',
    `description, desc, particulars, descrição, discriminação, descripción, désignation, bezeichnung,
    descrizione, uraian, наименование`,
  ],
  ['code', 'code, código, cod, codice, код'],
  [
    'rate',
    'rate, rates, price, prices, cost, preço, custo, precio, costo, prix, preis, prezzo, prijs, цена',
  ],
  ['unit', 'unit, units, uom, unidade, unidad, unité, unità, единица'],
  ['ref', 'ref, reference, item no, item number'],
];

/** Headings that are taken for a field only where no other column names it. */
export const LOOSE_HEADINGS: Partial<Record<ImportField, string>> = {
  ref: 'item, items, no, nr, n, num, number, #, id, sl, sr, art, article, partida, poste',
  code: 'item, id, item id, no, nr, n, number, #, key, art, article, artikel',
  description: `item, items, name, title, text, details, work, works, work item, scope, activity, task, material, materials,
    product, resource, service, labour, labor, plant, equipment, specification, bid item, line item, pay item, serviço,
    serviços, insumo, resumen, partida, leistung, artikel, nazwa`,
  quantity: 'volume, vol, count, nos, no, nr, number, units, takeoff',
  unit: 'per',
  rate: 'average, avg, mean, median, each, tariff, tarif, tarifa, valor',
};

/** A price that is only a part of the rate, or a bound on it. */
export const NOT_THE_RATE = `low, lowest, high, highest, min, minimum, max, maximum, old, previous, prior, labour, labor,
  material, materials, plant, equipment, mão de obra, vat rate, tax rate, gst rate, exchange, discount, change, %`;

/** The parts that some files split each price into. */
export const RATE_PARTS = `supply, install, installation, fix, fixing, lay, laying, erect, erection, commissioning,
  labour, labor, material, materials, plant, equipment, subcontract, lohn, gerät, lieferung, montage, fourniture,
  pose, suministro, instalación, mano de obra, mão de obra`;

/** Words that make any heading the client's own estimate. */
export const ESTIMATE_WORDS = `estimate, estimates, estimated, engineer's, eng est, engr est, opinion of, opcc,
  pre-tender, cost plan`;

/** Words that do so only with no name beside them: Target Roofing is a supplier. */
export const ESTIMATE_NAMES = `est, engineer, engr, ee, qs, pte, budget, boq, bill, benchmark, target, client, owner,
  orçamento, presupuesto, estimation, schätzung`;

/** Figures that can be checked against the bids that they sum up. */
export const STATISTIC_WORDS = {
  lowest: 'low, lowest, min, minimum, best, cheapest, mínimo',
  highest: 'high, highest, max, maximum, máximo, massimo',
  mean: 'average, avg, mean, média, promedio, moyenne, mittelwert, durchschnitt',
  median: 'median, mediana, médiane',
};

/** Other figures that stand beside bids and are nobody's offer. */
export const SIDE_FIGURES = `variance, difference, diff, deviation, saving, savings, spread, rank, %, percent,
  vat, tax, gst, discount, markup, margin, waste, weight, page, year, note, notes, remark, remarks,
  comment, comments, spec, length, width, breadth, height, depth, lead time, days, weeks, hours`;

export const FILLER_WORDS = `unit, rate, rates, price, prices, cost, bid, bids, bidder, tender, quote, total, of, vs, to,
  from, the, all, weighted, standard, std, no, kg, m, mm`;

export const COMPANY_WORDS = `ltd, limited, inc, llc, llp, lp, plc, co, company, corp, corporation, gmbh, ltda, sa, srl, bv, pty,
  pvt, sons, bros, brothers, construction, contracting, contractors, builders, supplies, paving`;

export const SUPPLIER_HEADINGS = `supplier, supplier name, bidder, bidder name, vendor, vendor name, contractor,
  contractor name, tenderer, company, fornecedor, proveedor, fournisseur, bieter`;
