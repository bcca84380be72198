.form {
  max-width: 38rem;
}

.field {
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}

.field :is(input, select, textarea) {
  min-height: 42px;
  padding: 8px 12px;
  background: var(--field);
  text-overflow: ellipsis;
}

.field select {
  padding-right: 36px;
  background: var(--field) url('chevron.svg') right 10px center / 18px no-repeat;
  appearance: none;
}

.field [readonly] {
  border-color: var(--hairline);
  background: var(--bar);
}

::placeholder {
  color: var(--muted);
}

.problem {
  font-family: Inter, system-ui, sans-serif;
  text-align: left;
  white-space: normal;
}

.field [type='file'] {
  padding: 24px 16px;
  border-style: dashed;
  background: var(--page);
  cursor: pointer;
}

::file-selector-button {
  margin-right: 12px;
  padding: 8px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--accent-wash);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}

.choices {
  display: grid;
  gap: 8px;
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field .choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 42px;
  padding: 8px 12px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.choice:has(:checked) {
  background: var(--accent-wash);
}

.field .choice input {
  flex: none;
  width: 18px;
  min-height: 18px;
  accent-color: var(--accent);
}

.question .choices,
.columns,
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 13rem), 1fr));
  gap: 12px 16px;
}

.pair,
.card.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  row-gap: 6px;
}

.card.halves {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(16rem, 40%)), 1fr));
  row-gap: 12px;
}

.question legend,
.question .field > label {
  margin-bottom: 12px;
  font-size: 1.125rem;
}

.filters,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

.filters .field {
  flex: 1 1 10rem;
}

.filters .field:first-child {
  flex: 4 1 20rem;
}

.button {
  min-height: 42px;
  padding: 6px 16px;
}

.button:hover {
  background: var(--accent-wash);
}

.button.destructive {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--page);
}

.button.primary:hover {
  background: var(--accent);
}

.button:is(.primary, .destructive):hover {
  filter: brightness(1.15);
}

.bar {
  padding: 12px 0;
  border-top: 1px solid var(--hairline);
  background: var(--page);
}

/* In a short or zoomed window, the bar would hide the very thing that it asks about. */
@media (height >= 32rem) {
  .bar {
    position: sticky;
    bottom: 0;
  }
}

.working {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 10px;
  color: var(--muted);
}

.working::before {
  flex: none;
  width: 14px;
  height: 14px;
  border: 2px solid var(--accent);
  border-right-color: transparent;
  border-radius: 50%;
  content: '';
}

@media (prefers-reduced-motion: no-preference) {
  .working::before {
    animation: turn 0.8s linear infinite;
  }
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
}

@media (pointer: coarse), (width < 44rem) {
  /* Under 16px, iOS zooms the page when a field takes the focus. */
  .button,
  .field :is(input, select, textarea),
  .field .choice {
    min-height: 48px;
    font-size: 1rem;
  }
}

@media (width < 44rem) {
  :is(.actions, .filters) .button {
    flex: 1 1 auto;
  }

  /* The link above the title does the same, and the bar keeps to one row. */
  .bar .quiet {
    display: none;
  }
}
