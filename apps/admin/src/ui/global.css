html {
  /* Keeps a focused field clear of the sticky save bar. */
  scroll-padding-block: 96px;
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
