:root {
  --surface: #fff;
  --field: #fff;
  --neutral-wash: #dde4f2;
  --accent-wash: #dce5fd;
  --success-wash: #d8f0e2;
  --warning-wash: #faecc4;
  --danger-wash: #fbe1df;
  scroll-padding-block: 120px;
}
@media (prefers-color-scheme: dark) {
  :root {
    --surface: #0e1118;
    --field: #11162a;
    --neutral-wash: #1a2033;
    --accent-wash: #151f3f;
    --success-wash: #0b241c;
    --warning-wash: #261f0c;
    --danger-wash: #2e1414;
  }
}

body {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  font-size: 0.9375rem;
}

main {
  width: 100%;
  max-width: 80rem;
  margin: 0 auto;
  padding: 32px 32px 48px;
}

main,
.stack,
.sheet,
.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.unseen,
.skip:not(:focus),
th.links span {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip:focus {
  position: fixed;
  z-index: 2;
  padding: 12px 16px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.side {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100dvh;
  padding: 20px 12px 8px;
  overflow-y: auto;
  border-right: 1px solid var(--hairline);
  background: var(--bar);
}

.side :is(a, button) {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 38px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  outline-offset: -2px;
  background: none;
  color: var(--muted);
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.side :is(nav a, button) {
  white-space: nowrap;
}

.side :is(nav a, .account a, button):hover {
  background: var(--neutral-wash);
  color: var(--text);
}

.side nav a[aria-current] {
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 600;
}

.side .brand {
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 600;
}

.project,
.account {
  padding-top: 8px;
  border-top: 1px solid var(--hairline);
}

.project p {
  display: grid;
  padding: 8px 12px;
  overflow-wrap: anywhere;
  line-height: 1.35;
}

.project .code {
  color: var(--muted);
}

.account {
  display: flex;
  justify-content: space-between;
  margin-top: auto;
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px 24px;
  margin-bottom: 8px;
}

.heading > :first-child {
  display: grid;
  flex: 1 1 20rem;
  justify-items: start;
  gap: 6px;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
}

.parent {
  display: flex;
  align-items: center;
  gap: 2px;
  min-height: 28px;
  margin-left: -4px;
  font-weight: 600;
  text-decoration: none;
}

@media (width < 56rem) {
  body {
    display: block;
  }

  main {
    padding: 20px 16px 32px;
  }

  h1 {
    font-size: 1.625rem;
  }

  .side {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    gap: 0;
    height: auto;
    padding: 4px;
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }

  .side :is(a, button) {
    min-height: 48px;
  }

  .side nav {
    display: flex;
    overflow-x: auto;
  }

  .side .icon,
  .brand span {
    display: none;
  }

  .account {
    margin: 0 0 0 auto;
    padding: 0;
    border: 0;
  }

  .side .account button {
    display: none;
  }

  .project {
    order: 1;
    width: 100%;
    margin-top: 4px;
    padding: 0;
  }

  /* The fading edge says that the row goes on. */
  .project nav {
    padding-right: 40px;
    mask: linear-gradient(to left, transparent, #000 48px);
  }

  .project p {
    display: block;
  }
}

@media print {
  body {
    display: block;
  }

  .side,
  .actions,
  .filters,
  .links {
    display: none !important;
  }
}
