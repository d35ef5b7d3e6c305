:root {
  --paper: #ffffff;
  --desk: #f7f3ee;
  --rule: #e4ddd5;
  --edge: #85858f;
  --ink: #1b1a24;
  --pencil: #5a5966;
  --cover: #7a1f1a;
  --on-cover: #ffffff;
  --saffron: #f6c667;
  --spice: #a03a12;
  --on-spice: #ffffff;
  --spice-wash: #fbeee4;
  --waiting: #9a4300;
  --waiting-wash: #ffe3c4;
  --ready: #17663a;
  --ready-wash: #daf2e2;
  --danger: #b0201a;
  --danger-wash: #fce2e0;
  --gutter: 16px;
  --target: 48px;
  --corner: 4px;
  --caption: 0.8125rem;
  --title: 1.125rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --paper: #1c1917;
    --desk: #292421;
    --rule: #3b3531;
    --edge: #85858f;
    --ink: #f1f0f5;
    --pencil: #b5b0ab;
    --cover: #561512;
    --spice: #ffb088;
    --on-spice: #361203;
    --spice-wash: #3a2418;
    --waiting: #ffb874;
    --waiting-wash: #4a2a0a;
    --ready: #7fd9a2;
    --ready-wash: #123a24;
    --danger: #ff9d96;
    --danger-wash: #4c1a18;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: var(--ink);
  background: var(--paper);
  font:
    1rem / 1.4 "IBM Plex Sans",
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

body:has(dialog[open]) {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

h1,
h2,
h3,
strong {
  font-weight: 600;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

svg {
  flex: none;
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  cursor: default;
}

button:active:enabled {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--spice);
  outline-offset: -2px;
}

::placeholder {
  color: var(--pencil);
}
