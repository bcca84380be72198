// Brings a calculation's preview up to date as its inputs are typed. Without it, Preview does that.

const TYPING_PAUSE_MS = 300;

const preview = document.querySelector('.preview');
const form = preview.closest('form');
const namesIn = (root) =>
  [...root.querySelectorAll('.input [name]')].map(({ name }) => name).join();

let latest = new AbortController();

async function refresh(signal) {
  const body = new URLSearchParams(new FormData(form));
  const response = await fetch(location.href, { method: 'POST', body, signal });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  // A choice can bring other inputs into use, and an ended session leads to sign-in.
  if (namesIn(page) !== namesIn(form)) {
    const enter = form.querySelector('button');
    enter.formAction = `#${document.activeElement.id}`;
    return response.ok && enter.click();
  }
  preview.replaceChildren(...page.querySelector('.preview').children);
  preview.classList.remove('stale');
}

form.addEventListener('input', ({ target }) => {
  if (target.closest('.input')) preview.classList.add('stale');
  if (!preview.classList.contains('stale')) return;
  latest.abort();
  const { signal } = (latest = new AbortController());
  // A link is made by its button. Whatever fails here leaves the old figures hidden.
  if (!target.closest('details'))
    setTimeout(() => refresh(signal).catch(() => {}), TYPING_PAUSE_MS);
});

form.addEventListener('submit', () => latest.abort());
