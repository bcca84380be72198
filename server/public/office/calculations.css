.sketch svg {
  display: block;
  width: 100%;
  max-width: 28rem;
  margin: 8px auto 0;
  font-family: var(--mono);
  stroke-linejoin: round;
}

.input,
.input :is(input, select) {
  scroll-margin-top: 45vh;
}

.input summary {
  padding-block: 6px;
  color: var(--accent);
  font-size: 0.8125rem;
  cursor: pointer;
}

.input details .button {
  margin-top: 6px;
}

.row {
  min-width: 0;
  padding: 8px 12px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
}

.row legend {
  padding-inline: 6px;
}

.columns:empty {
  display: none;
}

/* The figures are for values that have since been typed over. */
.preview.stale > :not(h2) {
  display: none;
}

@media (width >= 82rem) {
  .preview {
    position: sticky;
    top: 16px;
    max-height: calc(100dvh - 7rem);
    grid-auto-rows: max-content;
    overflow-y: auto;
  }
}

.working-out td {
  vertical-align: middle;
}

.working-out .person {
  min-width: 16rem;
}

.formula,
.formula :is(.terms, .term, .root, .brackets) {
  display: flex;
  align-items: center;
}

.formula {
  font-feature-settings:
    'calt' 0,
    'cv05';
  letter-spacing: 0.03em;
  white-space: pre;
}

.formula,
.formula .terms {
  flex-wrap: wrap;
  row-gap: 4px;
}

.formula :is(.fraction, .brackets) {
  margin-inline: 2px;
}

.formula sub {
  line-height: 0;
}

.formula .fraction {
  display: grid;
  grid-template-rows: 1fr 1fr;
  text-align: center;
}

.formula .fraction > * {
  justify-content: center;
  padding: 1px 2px;
}

.formula .fraction > :last-child {
  border-top: 1px solid;
}

.formula .power {
  align-self: start;
  margin-top: -0.2em;
  font-size: 0.7em;
}

.formula .root > * {
  padding-inline: 2px;
  border-top: 1px solid;
}

.formula .root::before,
.formula .brackets::before,
.formula .brackets::after {
  content: '';
  flex: 0 0 0.65em;
  align-self: stretch;
}

.formula .root::before {
  background: currentcolor;
  clip-path: polygon(0 64%, 28% 56%, 50% 86%, 89% 0, 100% 0, 52% 100%, 44% 100%, 18% 64%, 2% 68%);
}

.formula .brackets::before {
  border-left: 1px solid;
  border-radius: 100% 0 0 100% / 50%;
}

.formula .brackets::after {
  border-right: 1px solid;
  border-radius: 0 100% 100% 0 / 50%;
}
