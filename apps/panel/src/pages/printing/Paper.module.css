/* Thermal paper is white under any theme. Its letters are sized so that the printer's columns fill it. */
.roll {
  container-type: inline-size;
  width: 100%;
  max-width: calc(var(--columns) * 8px + 32px);
  margin: 0 auto;
  padding: 20px 16px 28px;
  background: #fff;
  color: #1b1a24;
  border: 1px solid #d8d8dc;
  border-bottom: 2px dotted #85858f;
}

.lines {
  font-family: ui-monospace, "DejaVu Sans Mono", Menlo, Consolas, monospace;
  font-size: calc(100cqi / var(--columns) / 0.605);
  line-height: 1.35;
  white-space: pre;
}

.line {
  height: 1.35em;
}

.line > span {
  display: inline-block;
  transform-origin: top left;
}

.line[data-size="tall"],
.line[data-size="large"] {
  height: 2.7em;
}

.line[data-size="tall"] > span {
  transform: scale(1, 2);
}

.line[data-size="large"] > span {
  transform: scale(2);
}

.line[data-bold="true"] {
  font-weight: 700;
}

.line[data-inverted="true"] > span {
  background: #1b1a24;
  color: #fff;
}
