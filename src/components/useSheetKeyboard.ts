import { useBottomSheetInternal } from '@gorhom/bottom-sheet';

/**
 * A sheet rises with the keyboard only once it is told that one of its inputs has the focus. The
 * library's own input does that too, but throws on blur in a browser. Outside a sheet this is idle.
 */
export function useSheetKeyboard() {
  const keyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  return {
    claim(target: number) {
      keyboard?.set({ ...keyboard.get(), target });
    },
    release(target: number) {
      if (keyboard?.get().target === target) keyboard.set({ ...keyboard.get(), target: undefined });
    },
  };
}
