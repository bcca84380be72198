import { expect, type Page } from '@playwright/test';
import { TEXT_SCALE_KEY } from '../../../dev/web/settings';

/** The least room that the app supports: the smallest phone, with the largest text. */
export async function crampScreen(page: Page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript((key) => localStorage.setItem(key, '2'), TEXT_SCALE_KEY);
}

function findSpoiltSums() {
  const spoilt: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    for (const { 0: sum, index } of node.textContent.matchAll(/£[\d,.]*\d/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + sum.length);
      const frame = node.parentElement.closest('div').parentElement.getBoundingClientRect();
      const [first, second] = range.getClientRects();
      if (second || first?.right > frame.right + 1) spoilt.push(sum);
    }
  }
  return spoilt;
}

/** No sum breaks across lines or runs out of its frame. */
export function expectWholeSums(page: Page) {
  return expect.poll(() => page.evaluate(findSpoiltSums)).toEqual([]);
}
