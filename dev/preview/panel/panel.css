:root {
  --ground: light-dark(#ececec, #0c0c0c);
  --card: light-dark(#ffffff, #1c1c1c);
  --fill: light-dark(#eaeaea, #303030);
  --text: light-dark(#1a1a1a, #e6e6e6);
  --muted: light-dark(#666666, #9c9c9c);
  color-scheme: light dark;
  accent-color: var(--text);
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    14px/20px Pretendard-Regular,
    sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  padding: 0 24px;
}

#root > iframe {
  flex: none;
  height: calc(100vh - 48px);
  border: 10px solid light-dark(#111111, #333333);
  border-radius: 48px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

aside {
  box-sizing: border-box;
  flex: 0 1 660px;
  max-height: 100vh;
  padding: 24px 0 12px;
  overflow-y: auto;
}

h1,
h2 {
  margin: 0 0 8px;
  font:
    14px/20px Pretendard-SemiBold,
    sans-serif;
}

h1 {
  margin-bottom: 16px;
  font-size: 20px;
}

.sections {
  columns: 280px;
  column-gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--card);
  break-inside: avoid;
}

p,
pre {
  margin: 4px 0;
  color: var(--muted);
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.field {
  display: grid;
  gap: 4px;
  margin-top: 10px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}

.actions input {
  flex: 1;
  min-width: 0;
}

button,
select,
textarea,
a,
.actions input,
::file-selector-button {
  padding: 4px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  text-decoration: none;
}

input[type='file'] {
  width: 100%;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}
