/* On a phone, a row becomes two stacks: its text on the left, and its figures and buttons on the right. */
@media (max-width: 36em) {
  .container > div {
    min-width: 0;
  }

  .table thead,
  .table td[data-narrow-display='hidden'] {
    display: none;
  }

  .table,
  .table tbody {
    display: block;
  }

  .table tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    grid-auto-flow: dense;
    align-items: center;
    gap: 4px 12px;
    padding: 12px var(--mantine-spacing-lg);
  }

  .table td {
    grid-column: 1;
    padding: 0;
    overflow-wrap: anywhere;
  }

  .table td:global(.numeric-cell) {
    grid-column: 2;
  }

  .table td[data-narrow-display='full-width'] {
    grid-column: 1 / -1;
    text-align: start;
  }

  .table td[data-narrow-display='labelled']::before {
    content: attr(data-header) ' ';
    color: var(--mantine-color-dimmed);
  }
}
