.workbench {
  --page: #dde4f2;
  --card: #f4f6fb;
  --text: #171d2e;
  --muted: #3a4560;
  --line: #344a8240;
  --accent: #0035b8;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  overflow-x: auto;
  gap: 40px;
  min-height: 0;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #262e45;
  border-radius: 28px;
}

.workbench iframe.tablet {
  width: 1024px;
  min-width: 720px;
}

.workbench aside {
  box-sizing: border-box;
  display: grid;
  gap: 16px;
  width: 430px;
  max-height: 100%;
  padding: 20px;
  overflow-y: auto;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

.workbench :is(header, footer) {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.workbench h1 {
  margin: 0;
  font-size: 18px;
}

.workbench table {
  border-collapse: collapse;
}

.workbench :is(th, td) {
  padding: 4px 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
}

.workbench :is(th, td):last-child {
  text-align: right;
}

.workbench :is(th, legend) {
  padding: 0 0 6px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}

.workbench code {
  font-size: 15px;
  user-select: all;
}

.workbench small {
  display: block;
  color: var(--muted);
}

.workbench fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

.workbench button {
  padding: 5px 11px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

.workbench button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--card);
}

@media (prefers-color-scheme: dark) {
  .workbench {
    --page: #11162a;
    --card: #080a0f;
    --text: #e2e8f4;
    --muted: #a3b0cc;
    --line: #7c92c450;
    --accent: #a9c0ff;
  }
}

@media (max-width: 919px) {
  .workbench {
    padding: 0;
  }

  .workbench iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .workbench aside {
    display: none;
  }
}
