.photo {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 10;
  background: var(--desk);
  object-fit: cover;
}

.about {
  padding: 12px var(--gutter);
}

.about strong {
  color: var(--spice);
  font-size: var(--title);
}

.group {
  padding: 0 var(--gutter) 12px;
  border: 0;
}

.group legend {
  padding: 4px 0;
}

.group legend span {
  margin-left: 4px;
  color: var(--pencil);
  font-size: var(--caption);
}

.group label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  border-bottom: 1px solid var(--rule);
}

.group label span {
  margin-left: auto;
  color: var(--pencil);
  white-space: nowrap;
}

.group input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--spice);
}

.note {
  display: grid;
  gap: 4px;
  padding: 4px var(--gutter) var(--gutter);
  font-weight: 600;
}

.note input {
  min-width: 0;
  min-height: var(--target);
  padding-inline: 12px;
  border: 1px solid var(--edge);
  border-radius: var(--corner);
  background: none;
  font-weight: 400;
}

.facts {
  display: grid;
  gap: 6px;
  padding: 12px var(--gutter);
  background: var(--desk);
  font-size: 0.875rem;
}

.facts div {
  display: grid;
  grid-template-columns: 6.5rem 1fr;
}

.facts dt {
  color: var(--pencil);
}
