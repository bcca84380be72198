import assert from 'node:assert/strict';
import { parse, type HTMLElement } from 'node-html-parser';
import type { TestServer } from './testServer';

/** By a field's label or name. `undefined` clears a tick. */
type Typed = Record<string, string | File | undefined>;

const wordsOf = (element?: HTMLElement) => element?.structuredText.replace(/\s+/g, ' ').trim();

export function valuesOf(form: HTMLElement): Typed {
  const sent = form
    .querySelectorAll('input, select, textarea')
    .filter(({ attributes }) => !/radio|checkbox/.test(attributes.type) || 'checked' in attributes);
  return Object.fromEntries(
    sent.map((field) => {
      const holder = field.querySelector('[selected]') ?? field.querySelector('option') ?? field;
      return [field.getAttribute('name'), holder.getAttribute('value') ?? holder.text];
    }),
  );
}

/** Uses the office as a browser without scripts would. */
export function officeBrowser(server: Pick<TestServer, 'url' | 'mail'>, language = 'en-GB') {
  const jar = { setCookie: '' };

  async function open(address: string | URL, init: RequestInit = {}): Promise<OfficePage> {
    const url = new URL(address, server.url);
    const own = { Cookie: jar.setCookie.split(';')[0], 'Accept-Language': language };
    const headers = { ...own, ...init.headers };
    const response = await fetch(url, { ...init, headers, redirect: 'manual' });
    const html = await response.text();
    jar.setCookie = response.headers.get('Set-Cookie') ?? jar.setCookie;
    const location = response.headers.get('Location');
    if (!location) return readPage(url, response.status, html, open);
    return open(location, response.status === 307 ? init : {});
  }

  /** From an address, or from a sign-in page that is already open. */
  async function signIn(email: string, from: string | OfficePage = '/') {
    const page = typeof from === 'string' ? await open(from) : from;
    const asked = await page.press('Send code', { email });
    return asked.press('Sign in', { code: server.mail.latestCode(email) });
  }

  return { jar, open, signIn };
}

export interface OfficePage {
  url: URL;
  status: number;
  root: HTMLElement;
  text: string;
  /** A field's value and the message beside it. */
  field(label: string): { value: string; problem?: string };
  follow(link: string): Promise<OfficePage>;
  press(button: string, typed?: Typed, headers?: Record<string, string>): Promise<OfficePage>;
}

function readPage(
  url: URL,
  status: number,
  html: string,
  open: (url: URL, init?: RequestInit) => Promise<OfficePage>,
): OfficePage {
  const root = parse(html);
  const text = wordsOf(root.querySelector('main'));
  const find = (selector: string, name: string) =>
    root
      .querySelectorAll(selector)
      .find((element) => (element.getAttribute('aria-label') ?? wordsOf(element)) === name);
  const get = (selector: string, name: string) =>
    find(selector, name) ?? assert.fail(`No ${selector} "${name}" in: ${text}`);
  const labelled = (label?: HTMLElement) => label && root.getElementById(label.getAttribute('for'));

  return {
    url,
    status,
    root,
    text,
    field(label) {
      const input = labelled(get('label', label));
      const problem = wordsOf(input.parentNode.querySelector('.problem'));
      return { value: input.getAttribute('value') ?? '', ...(problem && { problem }) };
    },
    follow: (link) => open(new URL(get('a', link).getAttribute('href'), url)),
    press(name, typed = {}, headers = {}) {
      const button = get('button', name);
      const form = button.closest('form');
      const values = valuesOf(form);
      if (button.attributes.name) values[button.attributes.name] = button.attributes.value;
      for (const [label, value] of Object.entries(typed)) {
        values[labelled(find('label', label))?.getAttribute('name') ?? label] = value;
      }
      const body = form.hasAttribute('enctype') ? new FormData() : new URLSearchParams();
      for (const [field, value] of Object.entries(values)) {
        if (value !== undefined) body.append(field, value as string);
      }
      return open(new URL(form.attributes.action ?? '', url), { method: 'POST', body, headers });
    },
  };
}
