import UPNG from 'upng-js';

type Bytes = Uint8Array<ArrayBuffer>;

/** How PNG, GIF and WebP files begin. A camera's formats have nothing to see through. */
const SIGNATURES = ['\x89PNG', 'GIF8', 'RIFF'];

export const mayBeTransparent = (image: Bytes) =>
  SIGNATURES.includes(String.fromCharCode(...image.subarray(0, 4)));

/** The same PNG on white, or undefined if none of it can be seen through. */
export function onWhite(png: Bytes): Bytes | undefined {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  const pixels = new Uint8ClampedArray(UPNG.toRGBA8(image)[0]!);
  let isChanged = false;
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    const clear = 1 - pixels[alpha]! / 255;
    if (clear === 0) continue;
    for (let at = alpha - 3; at < alpha; at++) pixels[at]! += (255 - pixels[at]!) * clear;
    pixels[alpha] = 255;
    isChanged = true;
  }
  if (!isChanged) return undefined;
  return new Uint8Array(UPNG.encode([pixels.buffer], image.width, image.height, 0));
}
