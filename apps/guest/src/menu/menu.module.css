/* Tall enough for the bar to stay at the top while a search finds little. */
.menu {
  min-height: 80dvh;
}

.bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  padding-inline: 4px;
  border-bottom: 1px solid var(--rule);
  background: var(--paper);
}

.bar input {
  flex: 1;
  min-width: 0;
  padding-inline: 12px;
  border: 0;
  background: none;
  appearance: none;
}

.bar input::-webkit-search-cancel-button {
  display: none;
}

.categories {
  position: relative;
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;
}

.categories button {
  flex: none;
  padding: 3px 12px 0;
  border-bottom: 3px solid transparent;
  color: var(--pencil);
  font-weight: 600;
}

.categories [aria-current="true"] {
  border-color: var(--spice);
  color: var(--spice);
}

.category {
  scroll-margin-top: var(--target);
}

.category h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 28px var(--gutter) 4px;
  font-size: 1.5rem;
  line-height: 1.2;
}

.category h2::after {
  flex: 1;
  border-top: 2px dotted var(--spice);
  content: "";
}

.category ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(400px, 100%), 1fr));
}

.item {
  display: flex;
  align-items: center;
  margin-inline: var(--gutter);
  border-bottom: 1px solid var(--rule);
}

.open {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  padding-block: 12px;
  text-align: left;
}

.open img {
  flex: none;
  width: 96px;
  height: 96px;
  border-radius: var(--corner);
  background: var(--desk);
  object-fit: cover;
}

.words {
  display: grid;
  gap: 2px;
}

.words strong {
  font-size: var(--title);
  line-height: 1.25;
}

.description {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.875rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.declarations {
  color: var(--pencil);
  font-size: var(--caption);
}

.price {
  color: var(--spice);
  font-weight: 600;
}

.badge {
  display: inline-block;
  margin-left: 4px;
  padding: 2px 6px;
  border-radius: var(--corner);
  color: var(--ink);
  background: var(--rule);
  font-size: var(--caption);
}

.item[data-sold-out="true"] :is(.words, .price) {
  color: var(--pencil);
}

.item[data-sold-out="true"] img {
  filter: grayscale(1);
}

.add {
  display: grid;
  flex: none;
  place-items: center end;
  width: var(--target);
  height: 56px;
}

.add span {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  color: var(--spice);
  background: var(--spice-wash);
  font-weight: 600;
}

.add[data-in-cart="true"] span {
  color: var(--on-spice);
  background: var(--spice);
}
