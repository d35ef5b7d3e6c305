.slip,
.stage {
  --tone: var(--ready);
  --wash: var(--ready-wash);
}

:is(.slip, .stage)[data-stage="pending"] {
  --tone: var(--waiting);
  --wash: var(--waiting-wash);
}

:is(.slip, .stage):is([data-stage="rejected"], [data-stage="cancelled"]) {
  --tone: var(--danger);
  --wash: var(--danger-wash);
}

.latest {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  min-height: var(--target);
  padding-inline: var(--gutter);
  font-weight: 600;
}

.latest:not(:last-child) {
  margin-bottom: -12px;
}

.stage {
  margin-left: auto;
  padding: 2px 8px;
  border-radius: var(--corner);
  color: var(--tone);
  background: var(--wash);
  font-size: 0.875rem;
}

.slip {
  display: grid;
  gap: 12px;
  padding: var(--gutter);
}

.slip + .slip {
  border-top: 8px solid var(--desk);
}

.slip header,
.total {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.slip header div {
  color: var(--tone);
}

.slip small {
  display: block;
  color: var(--pencil);
  font-size: var(--caption);
}

.slip li {
  display: grid;
  grid-template-columns: 2rem 1fr auto;
  gap: 4px;
  padding-block: 4px;
}

.steps {
  display: flex;
  gap: 4px;
}

.steps span {
  flex: 1;
  height: 6px;
  background: var(--rule);
}

.steps [data-reached="true"] {
  background: var(--tone);
}

.total {
  padding-top: 8px;
  border-top: 2px dotted var(--edge);
  font-weight: 600;
}
