.heading {
  display: flex;
  align-items: center;
  gap: 8px;
  overflow-wrap: anywhere;
}

.sheet {
  background: var(--mantine-color-body);
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-default);
}

.item {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 108px 64px;
  align-items: center;
  min-height: 60px;
}

.item + .item {
  border-top: 1px solid var(--mantine-color-default-border);
}

.open {
  display: flex;
  align-self: stretch;
  align-items: center;
  gap: 12px;
  padding: 6px 8px 6px 12px;
  overflow-wrap: anywhere;
}

.open:hover,
.open:active {
  background: var(--mantine-color-carbon-light);
}

.open img {
  flex: none;
  border-radius: var(--mantine-radius-default);
  object-fit: cover;
}

.detail {
  display: block;
  font-size: 13px;
  color: var(--mantine-color-dimmed);
}

.figure input {
  text-align: right;
  font-variant-numeric: tabular-nums;
}

/* A line may break after a minus sign. */
.amount {
  white-space: nowrap;
}

.soldOut {
  display: flex;
  flex-direction: column;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  gap: 2px;
  font-size: 13px;
  color: var(--mantine-color-dimmed);
  cursor: pointer;
}

.soldOut input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--mantine-color-red-filled);
}

.soldOut:has(:checked) {
  font-weight: 600;
  color: var(--mantine-color-red-text);
}

.rowProblem {
  grid-column: 1 / -1;
  padding: 0 12px 8px;
  font-size: 14px;
  color: var(--mantine-color-error);
}

.order {
  max-height: 44dvh;
  overflow-y: auto;
}

.order label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 4px 12px;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.order label + label {
  border-top: 1px solid var(--mantine-color-default-border);
}

.order label:has(:checked) {
  font-weight: 600;
  background: var(--mantine-color-carbon-light);
}

.order input {
  accent-color: var(--mantine-color-carbon-filled);
}

.option {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 104px auto;
  align-items: start;
  gap: 0 8px;
}

@media (max-width: 36em) {
  .open img {
    display: none;
  }

  .option {
    grid-template-columns: minmax(0, 1fr) 104px;
  }

  .optionActions {
    grid-column: 1 / -1;
    justify-self: end;
  }
}

@media (min-width: 48em) {
  .item {
    grid-template-columns: minmax(0, 1fr) 132px 88px;
  }
}
