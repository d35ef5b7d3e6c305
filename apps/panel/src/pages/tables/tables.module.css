.area {
  background: var(--mantine-color-body);
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-default);
}

.tables {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(80px, 22vw, 96px), 1fr));
  gap: 8px;
  padding: 12px;
  border-top: 1px solid var(--mantine-color-default-border);
}

.tables :is(.table, .add) {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 4px;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  overflow-wrap: anywhere;
  border-radius: var(--mantine-radius-default);
}

.tables .table {
  background: var(--mantine-color-gray-light);
  border-top: 4px solid var(--mantine-color-gray-filled);
}

.tables .table[data-occupied] {
  background: var(--mantine-color-blue-light);
  border-color: var(--mantine-color-blue-filled);
}

.tables .add {
  font-size: 13px;
  color: var(--mantine-color-anchor);
  border: 1px dashed var(--edge);
}

.tables :is(.table, .add):is(:hover, :active) {
  background: var(--mantine-color-carbon-light);
}
