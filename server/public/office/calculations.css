.sketch svg {
  display: block;
  width: 100%;
  max-width: 28rem;
  margin: 8px auto 0;
  font-family: var(--mono);
  stroke-linejoin: round;
}

.input {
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
