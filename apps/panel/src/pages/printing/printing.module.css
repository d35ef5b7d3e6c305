.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  width: 100%;
  min-height: 56px;
  padding: 8px 16px;
  overflow-wrap: anywhere;
}

.row + .row {
  border-top: 1px solid var(--mantine-color-default-border);
}

.words {
  flex: 1 1 200px;
}

button.row:hover,
button.row[aria-current="true"] {
  background: var(--mantine-primary-color-light);
}

.jobs {
  max-height: min(560px, 45vh);
  overflow-y: auto;
}
