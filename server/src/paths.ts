import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** A folder of the server's own. This file and the built bundle both lie one level down. */
export function serverFolder(name: 'views' | 'public') {
  return fileURLToPath(new URL(`../${name}`, import.meta.url));
}

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  mono: resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
};
