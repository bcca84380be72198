/// <reference path="./saxen.d.ts" />
import { StringDecoder } from 'node:string_decoder';

import { decodeXML } from 'entities';
import { Parser } from 'saxen';

import { MEGABYTE } from '../../limits';

/** Far above the 32,767 characters that a cell can hold. */
const MAX_BYTES_IN_ELEMENT = MEGABYTE;

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace prefix. Attribute values are still XML-escaped. */
export interface XmlListener {
  open(name: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

export const isTrue = (attribute?: string) => attribute === '1' || attribute === 'true';

function localName(name: string) {
  return name.slice(name.indexOf(':') + 1);
}

export async function parseXml(source: AsyncIterable<Buffer>, listener: XmlListener) {
  let bytesInElement = 0;
  const decoder = new StringDecoder();
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      bytesInElement = 0;
      listener.open(localName(name), attributes);
    })
    .on('closeTag', (name) => listener.close?.(localName(name)))
    .on('text', (text) => listener.text?.(text.includes('&') ? decodeXML(text) : text))
    .on('cdata', (text) => listener.text?.(text));
  for await (const bytes of source) {
    bytesInElement += bytes.length;
    if (bytesInElement > MAX_BYTES_IN_ELEMENT) throw new Error('An element does not end.');
    parser.write(decoder.write(bytes));
  }
  parser.end();
}
