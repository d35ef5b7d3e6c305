.saveBar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding: 12px 0;
  background: var(--desk);
  border-top: 1px solid var(--mantine-color-default-border);
}
