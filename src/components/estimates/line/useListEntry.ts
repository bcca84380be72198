import { useState } from 'react';

/** Opens one entry of a list, or a new one, in a sheet of its own, and puts the result back. */
export function useListEntry<Entry>(
  list: Entry[],
  onChange: (list: Entry[]) => void,
  first: Entry,
  isUnfinished: (entry: Entry) => boolean = () => false,
) {
  const [open, setOpen] = useState(() => {
    const index = list.length === 0 ? 0 : list.findIndex(isUnfinished);
    return index < 0 ? undefined : { index, entry: list[index] ?? first };
  });
  const onClose = () => setOpen(undefined);

  function replace(index: number, ...entries: Entry[]) {
    onClose();
    onChange([...list.slice(0, index), ...entries, ...list.slice(index + 1)]);
  }

  return {
    change: (index: number) => setOpen({ index, entry: list[index]! }),
    add: (entry: Entry) => setOpen({ index: list.length, entry }),
    sheet: open && {
      entry: open.entry,
      onDone: (entry: Entry) => replace(open.index, entry),
      onRemove: open.index < list.length ? () => replace(open.index) : undefined,
      onClose,
    },
  };
}

export type EntrySheetProps<Entry> = NonNullable<ReturnType<typeof useListEntry<Entry>>['sheet']>;
