@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/semibold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-display: swap;
  src: url('fonts/mono.ttf');
}

:root {
  --page: #f4f6fb;
  --bar: #eaeef7;
  --inset: #dde4f2;
  --card: rgb(52 74 130 / 6%);
  --hairline: rgb(52 74 130 / 18%);
  --outline: #6b7794;
  --text: #171d2e;
  --muted: #3a4560;
  --accent: #0035b8;
  --success: #0a5230;
  --warning: #5c4300;
  --danger: #8f1414;
  --mono: 'JetBrains Mono', Inter, ui-monospace, monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #080a0f;
    --bar: #0c0f18;
    --inset: #11162a;
    --card: rgb(124 146 196 / 5%);
    --hairline: rgb(124 146 196 / 16%);
    --outline: #66759a;
    --text: #e2e8f4;
    --muted: #a3b0cc;
    --accent: #a9c0ff;
    --success: #5fdca8;
    --warning: #f3d27d;
    --danger: #ff9c94;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 2rem;
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 0.875rem;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--page);
  color: inherit;
  font: inherit;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.problem {
  color: var(--danger);
  font-size: 0.875rem;
}

.notice {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 10px;
  background: var(--card);
}

.danger {
  color: var(--danger);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--page);
}

.button.quiet {
  border-color: transparent;
}
