.lines {
  min-width: 0;
  padding: 0 var(--gutter);
  border: 0;
}

.line {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
  padding-block: 12px;
}

.line + .line {
  border-top: 1px solid var(--rule);
}

.words {
  display: grid;
  min-height: var(--target);
  text-align: left;
}

.words small {
  color: var(--pencil);
  font-size: var(--caption);
}

.edit {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: 4px;
  color: var(--spice);
  font-size: var(--caption);
  font-weight: 600;
}

.words:disabled .edit {
  color: var(--pencil);
}

.problem {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 8px;
  padding: 12px;
  border-radius: var(--corner);
  color: var(--danger);
  background: var(--danger-wash);
  font-size: 0.875rem;
  font-weight: 600;
}

.problem p {
  width: 100%;
}

.total {
  display: flex;
  justify-content: space-between;
  margin-inline: var(--gutter);
  padding-top: 12px;
  border-top: 2px dotted var(--edge);
  font-size: var(--title);
  font-weight: 600;
}

.terms {
  padding: 4px var(--gutter) var(--gutter);
  color: var(--pencil);
  font-size: var(--caption);
}
