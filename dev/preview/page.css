@font-face {
  font-family: MaterialDesignIcons;
  src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --backdrop: light-dark(#efecf2, #121114);
  --surface: light-dark(#ffffff, #201e23);
  --inset: light-dark(#f4f2f6, #2c2930);
  --outline: light-dark(#dedae3, #3d3943);
  --text: light-dark(#1f1f1f, #f5f3f7);
  --secondary: light-dark(#645f6c, #aeaab5);
  --primary: light-dark(#c42645, #ff8095);
  --on-primary: light-dark(#ffffff, #2b0a11);
  --primary-container: light-dark(#fff0f3, #3a2229);
  --success: light-dark(#0f7552, #5fd6a6);
  --success-container: light-dark(#e3f6ee, #17342a);
  --warning: light-dark(#8a5200, #ffc66b);
  --warning-container: light-dark(#fff3dc, #3a2c12);
  --slate: light-dark(#4a4458, #cfc8de);
  --slate-container: light-dark(#e7e3ee, #3f3949);
  --brand-gradient: linear-gradient(135deg, #d12c4b, #8a2387);
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--backdrop);
}

#app {
  display: flex;
}

/* native-stack hides a covered screen with display: none. FlashList would then
   measure its rows as 0 px high and mount all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no width. */
#app * {
  scrollbar-width: none;
}

/* The root of everything that the simulator draws. No rule reaches the app. */
.sim {
  color: var(--text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

.sim,
.sim * {
  box-sizing: border-box;
}

:where(.sim) :where(h1, h2, h3, p, ul, dl, dd) {
  margin: 0;
  padding: 0;
}

.page-loading {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 24px;
  color: var(--secondary);
}

/* A phone draws a cursor in a focused field, and no ring. */
#app input {
  outline: none;
}
