:root {
  --navy: #102a43;
  --muted: #486581;
  --accent: #0073ad;
  --border: #d5dfea;
  --error: #ba1b1b;
  font-family: system-ui, sans-serif;
  overscroll-behavior: none;
}

/* A page cannot define env(safe-area-inset-*), so the values are applied to whatever asks for them. */
[data-insets='on'] [style*='env(safe-area-inset-top)'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

.parameter-errors {
  margin: auto;
  padding: 24px;
  max-width: 640px;
  color: var(--navy);
  line-height: 1.5;
  overflow-wrap: anywhere;
}

.system-notice {
  position: fixed;
  inset: auto 16px 96px;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 12px;
  background: #1c1c1ef2;
  color: white;
  font-size: 14px;
  line-height: 1.4;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}

/* Generated content, so that a test's text query never matches it instead of the app. */
.system-notice::before {
  content: attr(data-text);
}

.refresh-control {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  user-select: none;
}

.refresh-indicator {
  position: absolute;
  top: -48px;
  left: calc(50% - 20px);
  padding: 10px;
  border-radius: 50%;
  box-shadow: 0 1px 6px #0004;
  pointer-events: none;
}

.picker-input {
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid;
  border-radius: 12px;
  background: none;
  font: inherit;
  font-size: 20px;
}

/* react-native-web ignores `thumbColor` on a switch that is on, and paints the thumb teal. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/*
 * A covered screen keeps its layout, as it does on a phone. Under the navigator's `display: none`, FlashList
 * measures every row as 0 high and renders the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
