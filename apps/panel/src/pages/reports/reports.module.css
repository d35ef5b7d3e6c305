.column:empty {
  display: none;
}
