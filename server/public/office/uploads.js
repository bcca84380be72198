// Without this script the form takes one file. With it, each of many is sent as that same form.

const form = document.querySelector('.uploads');
const picker = form.elements.file;
const blank = form.querySelector('.names');
const current = JSON.parse(form.dataset.current);
const patterns = JSON.parse(form.dataset.patterns);
const revised = current.find(({ id }) => id === form.elements.supersedes.value);
let entries = [];

const create = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** A first guess, for the user to check: "A-101 Ground floor Rev C.pdf". */
function guessNames(fileName) {
  const stem = fileName.replace(/(?<=.)\.\w+$/, '').replaceAll('_', ' ');
  const [, rest = stem, revision = ''] = stem.match(patterns.restAndRevision) ?? [];
  const [, number = '', title = rest] = rest.match(patterns.numberAndTitle) ?? [];
  const before = revised ?? current.find((other) => number && other.number === number);
  const isLater =
    before &&
    revision.localeCompare(before.revision, 'en', { numeric: true, sensitivity: 'base' }) > 0;
  const keepsTitle = before && (revised || title === number);
  return {
    number: before?.number ?? number,
    title: keepsTitle ? before.title : title,
    revision,
    supersedes: revised || isLater ? before.id : '',
  };
}

function entryFor(file, index) {
  const names = blank.cloneNode(true);
  for (const label of names.querySelectorAll('label')) label.htmlFor += index;
  const guessed = guessNames(file.name);
  for (const field of names.elements)
    Object.assign(field, { id: field.id + index, value: guessed[field.name] });
  const status = create('p', { role: 'status' });
  names.prepend(create('legend', { textContent: file.name }));
  names.append(status);
  // The same key goes with every try, so a file whose reply was lost is stored once.
  return { file, names, status, key: crypto.getRandomValues(new Uint32Array(4)).join('-') };
}

/** Resolves with the reason that the file was not stored, if it was not. */
function send({ file, names, status, key }) {
  const { megabytes, back } = form.dataset;
  if (file.size > megabytes * 2 ** 20) return `The file is over the limit of ${megabytes} MB.`;

  const body = new FormData();
  for (const { name, value } of [form.elements.token, form.elements.author, ...names.elements])
    body.set(name, value);
  body.set('key', key);
  body.set('file', file);
  return new Promise((resolve) => {
    const request = Object.assign(new XMLHttpRequest(), { responseType: 'document' });
    request.upload.onprogress = ({ loaded, total }) => {
      status.textContent = `Sending, ${Math.floor((10 * loaded) / total) * 10}%`;
    };
    request.onerror = () => resolve('The server did not answer. Press Upload to try again.');
    request.onload = () => {
      if (request.responseURL.includes(`${back}/`)) return resolve();
      const refusal = request.response?.querySelector('[role=alert]')?.textContent;
      resolve(refusal || 'It was not stored. Open this page afresh, and try again.');
    };
    request.open('post', location.href);
    request.send(body);
  });
}

blank.remove();
picker.multiple = !revised;
picker.addEventListener('change', () => {
  for (const { names } of entries) names.remove();
  entries = [...picker.files].map(entryFor);
  form.querySelector('.actions').before(...entries.map(({ names }) => names));
});

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = form.querySelector('button');
  picker.disabled = button.disabled = true;
  for (const entry of entries.filter(({ names }) => !names.disabled)) {
    entry.names.disabled = true;
    entry.status.className = 'note';
    const problem = await send(entry);
    entry.names.disabled = !problem;
    Object.assign(entry.status, {
      textContent: problem ?? 'Added',
      className: problem ? 'problem' : 'note',
    });
  }
  picker.disabled = button.disabled = false;
  if (entries.every(({ names }) => names.disabled)) location.assign(form.dataset.back);
});

addEventListener('beforeunload', (event) => {
  if (picker.disabled) event.preventDefault();
});
