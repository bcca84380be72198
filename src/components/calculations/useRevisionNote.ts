import { noteField } from '@quoin/contract/calculations';
import { useState } from 'react';

/** A revision's note, which starts as `offered`. `field` is for its `TextField`. */
export function useRevisionNote(offered: string) {
  const [value, onChangeText] = useState(offered);
  const { data: note, error } = noteField.safeParse(value);
  return {
    /** Undefined while it cannot be saved. */
    note,
    isChanged: value !== offered,
    field: {
      multiline: true,
      label: 'Revision note',
      error: error?.issues[0]?.message,
      value,
      onChangeText,
    },
  };
}
