.drawing {
  width: auto;
  max-width: 100%;
  height: auto;
  max-height: 150vh;
  align-self: start;
  justify-self: start;
  border: 1px solid var(--hairline);
  border-radius: 8px;
}

.found > div {
  min-width: min(260px, 45vw);
}

.filters.turner .field {
  flex: 0 0 120px;
}

.found a {
  margin-right: 12px;
  white-space: nowrap;
}

.form.uploads {
  max-width: 1000px;
}

.names {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.names legend {
  padding: 0 0 8px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.names .field {
  flex: 1 1 90px;
  min-width: 0;
}

.names .field:nth-of-type(even) {
  flex: 4 1 200px;
}

.names [role='status'] {
  flex-basis: 100%;
}
