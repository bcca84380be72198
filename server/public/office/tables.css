.table {
  position: relative;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

th,
td {
  padding: 10px 12px;
  text-align: left;
  vertical-align: baseline;
}

:is(th, td):first-child {
  padding-left: 16px;
}

:is(th, td):last-child {
  padding-right: 16px;
}

.table th {
  background: var(--bar);
  color: var(--muted);
  font:
    600 0.8125rem/1.4 Inter,
    system-ui,
    sans-serif;
  vertical-align: bottom;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--hairline);
}

.pinned td {
  background: var(--wash, var(--surface));
}

.pinned :is(th, td):first-child {
  position: sticky;
  left: 0;
  box-shadow: inset -1px 0 var(--hairline);
}

/* A table that scrolls sideways can keep its headings in view only by scrolling downwards too. */
@media (width >= 44rem) and (height >= 32rem) {
  .headed {
    max-height: calc(100dvh - 7rem);
  }

  .headed thead {
    position: sticky;
    top: 0;
    z-index: 1;
  }
}

td a {
  font-weight: 600;
  text-decoration: none;
}

td a:hover {
  text-decoration: underline;
}

td.code,
.figure,
.links,
td time {
  white-space: nowrap;
}

.figure,
.links {
  text-align: right;
}

.main,
.wide {
  width: 100%;
  min-width: 12rem;
  overflow-wrap: anywhere;
}

.pinned .main {
  min-width: 16rem;
}

.half {
  width: 50%;
  overflow-wrap: anywhere;
}

.person {
  min-width: 13rem;
  overflow-wrap: anywhere;
}

td.word {
  text-transform: capitalize;
}

.table th.supplier {
  min-width: 8.5rem;
  white-space: normal;
}

td.supplier .note {
  white-space: normal;
}

td.supplier a {
  font-family: Inter, system-ui, sans-serif;
}

.table .section th {
  background: var(--page);
  color: var(--text);
  white-space: normal;
  overflow-wrap: anywhere;
}

.raw {
  max-width: 24rem;
  overflow: hidden;
  border-left: 1px solid var(--hairline);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.void .figure {
  color: var(--muted);
  text-decoration: line-through;
}

.links a {
  display: inline-block;
  margin: -8px -8px -8px 8px;
  padding: 8px;
}

@media (44rem <= width < 90rem) {
  .links div:has(> a:nth-child(3)) {
    display: grid;
    grid-template-columns: auto auto;
    row-gap: 12px;
  }
}

.entry:not(.wide) {
  min-width: 12rem;
}

td.entry {
  padding-block: 6px;
}

.tick {
  min-width: 9rem;
}

td.tick {
  padding-block: 0;
  vertical-align: middle;
}

form:not(:has(.tick :checked)) .apply {
  display: none;
}

.tick .field .choice {
  padding-inline: 0;
  border: 0;
  background: none;
  white-space: nowrap;
}

.fold > summary {
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: var(--surface);
  font-weight: 600;
  cursor: pointer;
}

.fold > summary .muted {
  margin-left: 8px;
  font-weight: 400;
}

.fold[open] > summary {
  margin-bottom: 12px;
}

.figure input {
  text-align: right;
}

@media (width < 44rem) {
  .stacks :is(table, tbody, tr, th, td) {
    display: block;
  }

  .stacks thead,
  .stacks td:empty {
    display: none;
  }

  .stacks tr {
    padding: 12px 16px;
  }

  .stacks tr:first-child {
    border: 0;
  }

  .table.stacks td {
    width: auto;
    min-width: 0;
    margin: 0 -16px;
    padding: 2px 16px;
    box-shadow: none;
    white-space: normal;
    overflow-wrap: anywhere;
  }

  .stacks td:not(.main, .links, :empty) {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 16px;
    text-align: right;
  }

  .stacks td:not(.main, .links)::before {
    flex: none;
    max-width: 55%;
    text-align: left;
    color: var(--muted);
    font:
      0.8125rem Inter,
      system-ui,
      sans-serif;
    text-transform: none;
    content: attr(data-label);
  }

  .table.stacks td.code:not(.entry) {
    justify-content: start;
    gap: 8px;
  }

  .table.stacks td.tick::before {
    content: none;
  }

  .stacks tr.section {
    padding: 0;
  }

  .stacks .main {
    font-size: 1rem;
  }

  .stacks .main a {
    display: block;
    margin-block: -12px;
    padding-block: 12px;
  }

  .stacks .entry > div {
    flex: 0 1 12rem;
  }

  .stacks .links div {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 8px;
  }

  .stacks .links a {
    flex: auto;
    margin: 0;
    padding: 13px 8px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    text-align: center;
  }

  .stacks .void .figure {
    text-decoration: none;
  }

  .stacks progress {
    width: 100%;
    margin-bottom: 6px;
  }
}
