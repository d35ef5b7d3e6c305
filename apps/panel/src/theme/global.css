body {
  background: var(--desk);
}

.mantine-Button-root[data-size="md"] {
  --button-height: 44px;
}

:root .mantine-Input-wrapper:not([data-error], :focus-within) {
  --input-bd: var(--edge);
}

:root .mantine-Input-wrapper[data-variant="default"] {
  --input-bg: var(--mantine-color-body);
}

.mantine-Input-wrapper[data-size="md"] {
  --input-height: 44px;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, :disabled) {
  border-color: var(--edge);
}

.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--on-tone);
}

.mantine-Modal-title {
  font-size: 1.125rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.mantine-Alert-message {
  overflow-wrap: anywhere;
}

:root .mantine-Notifications-root[data-position="bottom-right"] {
  /* Clear of the buttons at the foot of a dialog, the guide and the settings. */
  bottom: 88px;
}

@media print {
  body {
    background: none;
  }

  /* With `:root`, it outweighs the `display` of an element's own class. */
  :root [data-screen-only] {
    display: none;
  }
}

.mantine-Switch-input:not(:checked, :disabled) + .mantine-Switch-track {
  --switch-bg: var(--edge);
}
