import { setImmediate } from 'node:timers/promises';

const ITEMS_IN_A_PART = 2000;

/** A result with its long lists in parts, since copying them whole would stall the thread that receives it. */
export interface Parcel<Value> {
  outline: string;
  lists: Uint8Array[][];
  /** Never set: it carries the type. */
  value?: Value;
}

export function pack<Value>(value: Value): Parcel<Value> {
  const lists: Uint8Array[][] = [];
  const outline = JSON.stringify(value, (_key, each: unknown) => {
    if (!Array.isArray(each) || each.length <= ITEMS_IN_A_PART / 10) return each;
    const parts = Array.from({ length: Math.ceil(each.length / ITEMS_IN_A_PART) }, (_, part) =>
      new TextEncoder().encode(
        JSON.stringify(each.slice(part * ITEMS_IN_A_PART, (part + 1) * ITEMS_IN_A_PART)),
      ),
    );
    return { packedList: lists.push(parts) - 1 };
  });
  return { outline, lists };
}

export async function unpack<Value>({ outline, lists }: Parcel<Value>): Promise<Value> {
  const unpacked: unknown[][] = [];
  for (const parts of lists) {
    const items: unknown[] = [];
    for (const part of parts) {
      items.push(...(JSON.parse(new TextDecoder().decode(part)) as unknown[]));
      await setImmediate();
    }
    unpacked.push(items);
  }
  return JSON.parse(outline, (_key, each: { packedList?: number } | null) =>
    each?.packedList === undefined ? each : unpacked[each.packedList],
  ) as Value;
}
