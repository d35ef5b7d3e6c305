.slip {
  margin: min(64px, 6vw) auto;
  width: calc(100% - 24px);
  padding: min(24px, 4vw);
  background: var(--mantine-color-body);
  border: 1px solid var(--mantine-color-default-border);
  border-top: 4px solid var(--mantine-primary-color-filled);
  border-radius: var(--mantine-radius-default);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  width: 100%;
  min-height: 56px;
  padding: 6px 8px 6px 16px;
  overflow-wrap: anywhere;
}

.row + .row {
  border-top: 1px solid var(--mantine-color-default-border);
}

.words {
  flex: 1 1 130px;
}

.sentence {
  flex: 1 1 280px;
}

.rowAction:disabled {
  background: none;
}

.dialogFooter {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-bottom: -16px;
  padding: 16px 0;
  background: var(--mantine-color-body);
}
