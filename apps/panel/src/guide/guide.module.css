.steps {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  border-bottom: 1px solid var(--mantine-color-default-border);
}

.steps > * {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 4px 0 8px;
  font-size: 13px;
  color: var(--mantine-color-dimmed);
  text-decoration: none;
  border-bottom: 3px solid transparent;
}

.steps > [aria-current] {
  font-weight: 600;
  color: var(--mantine-color-anchor);
  border-color: currentColor;
}

.mark {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  font-weight: 600;
  border: 1px solid currentColor;
  border-radius: 50%;
}

.mark[data-done] {
  color: var(--mantine-color-green-filled);
  background: var(--mantine-color-green-light);
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-bottom: -12px;
  padding: 12px 0;
  background: var(--mantine-color-body);
  border-top: 2px dotted var(--edge);
}

:root .way {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px 12px;
  font-size: 16px;
  font-weight: 600;
  border-color: var(--edge);
}

:root .way[data-checked] {
  background: var(--mantine-color-carbon-light);
  border-color: var(--mantine-primary-color-filled);
}

.way > :not([data-checked]) {
  border-color: var(--edge);
}
