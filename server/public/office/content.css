h2 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
}

:is(main, .sheet) > h2:not(.heading + *) {
  margin-top: 12px;
}

.code,
.figure {
  font-family: var(--mono);
  font-size: 0.875rem;
  font-variant-ligatures: none;
}

.note {
  display: block;
  color: var(--muted);
  font:
    400 0.8125rem/1.45 Inter,
    system-ui,
    sans-serif;
}

.notes {
  padding-left: 20px;
  color: var(--muted);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

.card,
.table,
.steps,
.empty,
.figures > div {
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: var(--wash, var(--surface));
}

.card {
  padding: clamp(16px, 3vw, 24px);
}

/* A tone is an ink on a wash. */
.accent {
  --wash: var(--accent-wash);
  color: var(--accent);
}
.success {
  --wash: var(--success-wash);
  color: var(--success);
}
.warning {
  --wash: var(--warning-wash);
  color: var(--warning);
}
.danger {
  --wash: var(--danger-wash);
}

:is(.success, .warning, .danger) :is(.note, dt) {
  color: inherit;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--wash);
  overflow-wrap: anywhere;
}

:is(.banner, .flag) .icon {
  margin-top: 0.125em;
}

.flag {
  display: flex;
  gap: 6px;
  color: var(--warning);
}

.badge .icon {
  margin-right: 5px;
  vertical-align: -0.25em;
}

.badge {
  display: inline-block;
  white-space: nowrap;
  padding: 1px 8px 1px 6px;
  border-radius: 6px;
  background: var(--wash, var(--neutral-wash));
  font-size: 0.8125rem;
  font-weight: 600;
  text-transform: capitalize;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.figures > div {
  flex: 1 1 9.5rem;
  padding: 14px 16px;
}

dt {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}

dt + dd {
  font: clamp(1.0625rem, 1.7vw, 1.5rem) / 1.6 var(--mono);
  white-space: nowrap;
}

.figures .note {
  overflow-wrap: anywhere;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 56px 24px;
  text-align: center;
  overflow-wrap: anywhere;
}

.empty .icon {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  padding: 14px;
  border-radius: 16px;
  background: var(--accent-wash);
  color: var(--accent);
}

.steps {
  padding: 0;
  list-style: none;
}

.steps li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 16px 20px;
}

.steps li + li {
  border-top: 1px solid var(--hairline);
}

.steps div {
  flex: 1 1 11rem;
}

.steps .button {
  min-width: 11rem;
}

.number {
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--wash, var(--neutral-wash));
  font-family: var(--mono);
}

.split {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}

.split > .stack {
  flex: 3 1 30rem;
}

.split > .form {
  flex: 1 1 21rem;
}

progress {
  display: block;
  width: min(100%, 16rem);
  height: 6px;
  margin-top: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--neutral-wash);
  color: var(--accent);
  appearance: none;
}

.over progress {
  color: var(--danger);
}

::-webkit-progress-bar {
  background: none;
}

::-webkit-progress-value {
  background: currentcolor;
}

::-moz-progress-bar {
  background: currentcolor;
}

@media (width < 40rem) {
  .steps .button {
    width: 100%;
  }
}

.logo {
  width: auto;
  max-width: min(100%, 320px);
  max-height: 120px;
  padding: 12px;
  border-radius: 6px;
  background: #fff;
  object-fit: contain;
  place-self: start;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12rem, 1fr));
  gap: 16px;
  overflow-wrap: anywhere;
}

.photos img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 10px;
  object-fit: cover;
}
