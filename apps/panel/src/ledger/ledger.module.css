.sheet {
  min-width: 0;
  background: var(--mantine-color-body);
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-default);
  font-variant-numeric: tabular-nums;
}

.sheet :is(td, th) {
  overflow-wrap: break-word;
}

.figure {
  text-align: right;
  white-space: nowrap;
}
