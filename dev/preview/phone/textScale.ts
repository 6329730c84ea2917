import { settingsStore } from './settings';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

// The react-native-web patch sets --max-text-scale from maxFontSizeMultiplier.
const CLAMPED_SCALE = 'min(var(--text-scale), var(--max-text-scale, infinity))';

function makeScalable(style: CSSStyleDeclaration): void {
  for (const property of SCALED_PROPERTIES) {
    const value = style.getPropertyValue(property);
    if (/^[\d.]+px$/.test(value)) {
      style.setProperty(property, `calc(${value} * ${CLAMPED_SCALE})`);
    }
  }
}

function applyTextScale(): void {
  const { textScale } = settingsStore.getState();
  document.documentElement.style.setProperty('--text-scale', String(textScale));
  if (textScale === 1) {
    return;
  }
  const appStyles = document.querySelector<HTMLStyleElement>(
    '#react-native-stylesheet',
  );
  for (const rule of appStyles?.sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) {
      makeScalable(rule.style);
    }
  }
  document
    .querySelectorAll<HTMLElement>('#app [style]')
    .forEach(element => makeScalable(element.style));
}

/** react-native-web has no font scale, so this rewrites the sizes it emits. */
export function simulateTextScale(): void {
  applyTextScale();
  settingsStore.subscribe(applyTextScale);
  new MutationObserver(applyTextScale).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
