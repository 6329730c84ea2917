:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --keyboard-height: 291px;
  color-scheme: light dark;
}

/* A short phone has a plain status bar and a hardware home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
    --keyboard-height: 216px;
  }

  .home-indicator {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root,
#app {
  display: flex;
  flex-direction: column;
}

#app {
  flex: 1;
  min-height: 0;
  overflow: clip;
}

/* A phone draws no scroll bar, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Otherwise the browser takes a touch on the handle as a scroll. */
[data-testid='drag-handle'] {
  touch-action: none !important;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px 0 34px;
  font: 15px Pretendard-SemiBold;
}

.status-time::before {
  content: '9:41';
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.keyboard {
  box-sizing: border-box;
  display: grid;
  gap: 11px;
  height: var(--keyboard-height);
  padding: 8px 3px calc(var(--inset-bottom) * 2 + 6px);
  background: light-dark(#d1d4da, #2b2b2d);
  font: 19px Pretendard-Regular;
}

.key-row {
  display: flex;
  justify-content: center;
  gap: 6px;
}

[data-key] {
  display: grid;
  place-items: center;
  width: calc(10% - 6px);
  border-radius: 5px;
  background: light-dark(#ffffff, #606063);
}

[data-key]::before {
  content: attr(data-key);
}

.key-row:last-child [data-key] {
  flex: 1;
  font-size: 15px;
}

.key-row:last-child [data-key='space'] {
  flex: 2.2;
}
