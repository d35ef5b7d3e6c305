.calls {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  padding: var(--gutter) var(--gutter) 12px;
}

.calls button {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 2px;
  min-height: 64px;
  padding: 4px 2px;
  border-radius: var(--corner);
  color: var(--spice);
  background: var(--spice-wash);
  font-size: var(--caption);
  font-weight: 600;
}

.calls button[aria-busy="true"] {
  color: var(--pencil);
  background: var(--desk);
}

.calls button.asked {
  color: var(--ready);
  background: var(--ready-wash);
}
