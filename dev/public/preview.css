:root {
  color-scheme: light dark;
  --inset-top: 50px;
  --inset-bottom: 28px;
}

/* A small phone has a plain status bar and a home button. */
@media (max-width: 400px) and (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/* react-native-safe-area-context reads the insets from this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

body {
  margin: 0;
  overflow: hidden;
}

#root,
.preview {
  display: flex;
  width: 100vw;
  height: 100vh;
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  contain: paint;
  background: Canvas;
}

.phone * {
  scrollbar-width: none;
  /* A phone does not scroll to compensate for content inserted above. */
  overflow-anchor: none;
}

/*
 * On a phone a covered screen keeps its layout. React Navigation's web build
 * removes it, and FlashList then measures every row as 0 high.
 */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on, and uses this teal. */
.phone [style*='background-color: rgb(0, 150, 136)'] {
  background-color: #054535 !important;
}

.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#f3f7f5, #0c0e0e);
}

.wide > * {
  height: min(844px, 100vh - 40px);
}

.wide .phone {
  flex: 0 0 390px;
  border-radius: 44px;
  box-shadow: 0 0 0 9px light-dark(#111, #374140);
}

.system-bars {
  position: absolute;
  inset: 0;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding: 0 28px 0 36px;
  font:
    15px Inter_600SemiBold,
    system-ui;
}

.status-bar time {
  flex: 1;
}

/* Generated content stays out of the text queries of browser tests. */
.status-bar time::before {
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

aside {
  width: 330px;
  overflow-y: auto;
  font:
    14px/20px Inter_400Regular,
    system-ui;
  accent-color: light-dark(#064e3b, #a7e203);
}

aside :is(h1, h2, p) {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}

aside :is(h1, h2) {
  color: light-dark(#064e3b, #ecedee);
  font:
    15px/22px Inter_600SemiBold,
    system-ui;
}

aside > h1:first-child {
  font-size: 22px;
  line-height: 32px;
}

aside p {
  color: light-dark(#4f5559, #adb2b6);
}

aside section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
  padding: 14px;
  border: 1px solid light-dark(#dde3e0, #374140);
  border-radius: 16px;
  background: light-dark(#fff, #151718);
}

aside section > :not(button) {
  width: 100%;
}

aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

aside input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

aside :is(button, select) {
  padding: 5px 12px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#effad1, #2b3d12);
  font: inherit;
  cursor: pointer;
}
