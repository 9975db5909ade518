/* Keeps a focused field clear of the sticky save bar. */
:is(input, textarea, select) {
  scroll-margin-block: 120px;
}

/* Mantine marks focus by the border's colour alone, which an error's colour hides. */
.mantine-Input-input:focus-within {
  outline: 1px solid var(--input-bd);
}

.mantine-Input-input:is([lang='ar'], [lang='bn']) {
  font-size: 0.9375rem;
}

body {
  background: var(--app-background);
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: color-mix(in srgb, var(--app-field-border) 60%, transparent);
}

.mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.mantine-Table-tr {
  position: relative;
}

.mantine-Table-tr:has(.row-link):hover {
  background: var(--app-background);
}

/* Makes the whole row the link's target. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.numeric-cell {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.scripture.scripture {
  font-family: var(--app-scripture-font);
  font-size: 1.625rem;
  line-height: 2;
  text-align: right;
}

/* Mantine aligns a field's text by the page's direction, not the field's own. */
.mantine-Input-input[dir] {
  text-align: start;
}

input.mantine-Input-input {
  text-overflow: ellipsis;
}
