.header {
  position: sticky;
  top: 0;
  z-index: 100;
  display: flex;
  align-items: center;
  gap: 8px 12px;
  height: 60px;
  padding: 0 16px 0 4px;
  background: var(--mantine-color-body);
  border-top: 4px solid var(--mantine-primary-color-filled);
  border-bottom: 1px solid var(--mantine-color-default-border);
}

.rail {
  display: none;
}

.page {
  width: 100%;
  min-width: 0;
  max-width: 1120px;
  padding: 16px 12px 48px;
}

.navigation :is(a, button) {
  min-height: 48px;
  padding: 0 16px;
}

.navigation :global(.mantine-NavLink-label) {
  font-size: 16px;
}

.navigation [aria-current] {
  font-weight: 600;
}

.exits {
  margin-top: 12px;
  border-top: 1px solid var(--mantine-color-default-border);
}

@media screen and (min-width: 62em) {
  .shell {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);
  }

  .header {
    grid-column: 1 / -1;
    padding-left: 16px;
  }

  .rail {
    position: sticky;
    top: 60px;
    display: block;
    height: calc(100dvh - 60px);
    overflow-y: auto;
    background: var(--mantine-color-body);
    border-right: 1px solid var(--mantine-color-default-border);
  }

  .rail .navigation :is(a, button) {
    min-height: 38px;
  }

  .page {
    padding: 24px 32px 48px;
  }
}

@media print {
  .page {
    max-width: none;
    padding: 0;
  }
}
