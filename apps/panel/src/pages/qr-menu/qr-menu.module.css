/* What goes on paper is black on white in dark mode too. */
.card,
.list {
  color: #1b1a24;
  background: #ffffff;
  overflow-wrap: anywhere;
}

.warning {
  margin-bottom: 16px;
}

.cards,
.list ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(156px, 1fr));
  gap: 12px;
}

.cards li,
.list li {
  break-inside: avoid;
}

.card {
  display: grid;
  align-content: center;
  justify-items: center;
  padding: 12px;
  border: 1px dashed #85858f;
  font-size: 13px;
  line-height: 1.25;
  text-align: center;
}

.card b {
  margin-bottom: 0.15em;
  font-size: 1.7em;
}

.list {
  padding: 24px;
}

.list :is(h2, p) {
  margin: 0;
}

.list > :is(h2, p) {
  text-align: center;
}

.columns {
  margin-top: 16px;
  columns: 2 280px;
  column-gap: 32px;
}

.list h3 {
  margin: 0 0 6px;
  padding-top: 12px;
  border-bottom: 3px double currentcolor;
  break-after: avoid;
}

.list li {
  padding-bottom: 6px;
}

.list small {
  display: block;
  color: #5a5966;
  line-height: 1.3;
}

.price {
  display: flex;
  align-items: baseline;
  gap: 6px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.price::before {
  flex: 1;
  order: 1;
  border-bottom: 1px dotted #85858f;
  content: "";
}

.price span:last-child {
  order: 2;
  white-space: nowrap;
}

/* Six cards to an A4 sheet, cut along the dashes. */
@media print {
  .cards {
    grid-template-columns: repeat(2, 88mm);
    justify-content: center;
    gap: 0;
  }

  .card {
    min-height: 86mm;
    font-size: 12pt;
  }

  .card svg {
    width: 52mm;
  }

  .list {
    padding: 0;
    font-size: 10pt;
  }
}
