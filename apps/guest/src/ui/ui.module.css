.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target);
  padding: 4px 12px;
  border-radius: var(--corner);
  font-weight: 600;
}

.primary {
  flex: 1;
  min-height: 56px;
  padding-inline: var(--gutter);
  color: var(--on-spice);
  background: var(--spice);
}

.primary:focus-visible {
  outline-offset: 2px;
}

.secondary {
  border: 1px solid var(--edge);
  color: var(--ink);
  background: var(--paper);
}

.button:disabled {
  color: var(--pencil);
  background: var(--rule);
}

.detail {
  margin-left: auto;
  white-space: nowrap;
}

.iconButton {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
}

.iconButton:disabled {
  color: var(--edge);
}

.stepper {
  display: flex;
  flex: none;
  align-items: center;
  border-radius: var(--corner);
  background: var(--desk);
  font-weight: 600;
}

.stepper output {
  min-width: 2ch;
  text-align: center;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px var(--gutter);
  font-size: 0.875rem;
  font-weight: 600;
}

.waiting {
  color: var(--waiting);
  background: var(--waiting-wash);
}

.danger {
  color: var(--danger);
  background: var(--danger-wash);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 18vh 32px;
  color: var(--pencil);
  text-align: center;
}

.empty strong {
  color: var(--ink);
  font-size: var(--title);
}

.sheet {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 560px;
  max-height: calc(100% - 24px);
  margin: auto auto 0;
  padding: 0 0 env(safe-area-inset-bottom);
  border: 0;
  border-radius: 12px 12px 0 0;
  color: inherit;
  background: var(--paper);
  overflow: hidden;
}

.sheet::backdrop {
  background: rgb(16 12 10 / 60%);
}

.sheet > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 4px 4px var(--gutter);
  border-bottom: 1px solid var(--rule);
}

.sheet > header h2 {
  font-size: 1.375rem;
  line-height: 1.2;
}

.body {
  overflow-y: auto;
  overscroll-behavior: contain;
}

.actions {
  display: flex;
  gap: 8px;
  padding: 12px var(--gutter);
  border-top: 1px solid var(--rule);
}

@media (min-width: 600px) {
  .sheet {
    margin: auto;
    border-radius: 12px;
  }
}
