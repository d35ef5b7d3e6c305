.column {
  width: 100%;
  max-width: 920px;
  margin-inline: auto;
}

main.column {
  flex: 1;
}

/* The eight-pointed star of Anatolian tiles, over the pad's torn edge. */
.header {
  padding: 40px 0 28px;
  color: var(--on-cover);
  background:
    radial-gradient(circle at 50% 100%, var(--paper) 5px, transparent 5.5px) bottom / 16px 8px repeat-x,
    linear-gradient(100deg, var(--cover) 25%, transparent),
    url("./ui/tile.svg") right top / 56px,
    var(--cover);
}

.header h1 {
  padding-inline: var(--gutter);
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.01em;
}

.table {
  margin-bottom: 4px;
  padding-inline: var(--gutter);
  color: var(--saffron);
}

.legal {
  padding: 24px var(--gutter) 32px;
  color: var(--pencil);
  font-size: var(--caption);
  text-align: center;
}

.bar {
  position: sticky;
  bottom: 0;
  z-index: 1;
}

.bar > .column {
  max-width: 560px;
  background: var(--paper);
}

.bar > .column:not(:empty) {
  padding-bottom: env(safe-area-inset-bottom);
  outline: 1px solid var(--rule);
}

.cart {
  display: grid;
  padding: 12px var(--gutter);
}
