// Every page works without this script. It only adds what a server cannot know or show.

const localTime = new Intl.DateTimeFormat(navigator.languages, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
for (const time of document.querySelectorAll('time')) {
  time.textContent = localTime.format(new Date(time.dateTime));
}

// On a phone the project's menu is one row that scrolls.
const current = document.querySelector('.project [aria-current]');
current?.parentElement.scrollTo(current.offsetLeft - (innerWidth - current.offsetWidth) / 2, 0);

const working = Object.assign(document.createElement('p'), {
  className: 'working',
  role: 'status',
});
// A form that is shown again holds text that was never stored.
let hasUnsavedText = Boolean(document.querySelector('[data-unsaved] ~ * input:not([type])'));

addEventListener('input', ({ target }) => {
  hasUnsavedText ||= target.form?.method === 'post' && target.type === 'text';
});

addEventListener('beforeunload', (event) => {
  if (hasUnsavedText) event.preventDefault();
});

addEventListener('submit', ({ target, submitter }) => {
  hasUnsavedText = false;
  if (!target.dataset.working) return;
  (submitter?.parentElement ?? target).append(working);
  working.textContent = target.dataset.working;
});

addEventListener('pageshow', () => working.remove());

// As in a spreadsheet, Enter moves down a column of figures. In a search field, it searches.
addEventListener('keydown', (event) => {
  const { key, target } = event;
  if (key !== 'Enter' || event.isComposing) return;
  const column = [...document.querySelectorAll(`[data-column="${target.dataset.column}"]`)];
  const below = column[column.indexOf(target) + 1];
  const search = target.type === 'search' && target.closest('.filters')?.querySelector('button');
  if (below || search) event.preventDefault();
  if (below) below.focus();
  if (search) search.click();
});

// A page that waits for the server's own work looks again.
if (document.querySelector('[data-reload]')) setTimeout(() => location.reload(), 3000);
