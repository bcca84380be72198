import { useState } from 'react';

/**
 * The text that an input should show. A sheet's portal hands `value` back some renders after each
 * key, and showing those late echoes would drop letters and throw the caret to the end.
 */
export function useTypedText(value: string) {
  const [{ given, unechoed }, setState] = useState({ given: value, unechoed: [] as string[] });

  if (given !== value) {
    const echo = unechoed.indexOf(value);
    setState({ given: value, unechoed: echo < 0 ? [] : unechoed.slice(echo + 1) });
  }

  function showAtOnce(typed: string) {
    setState((state) => ({ ...state, unechoed: [...state.unechoed, typed] }));
  }

  return [unechoed.at(-1) ?? value, showAtOnce] as const;
}
