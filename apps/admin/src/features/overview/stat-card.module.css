.card {
  color: inherit;
  text-decoration: none;
  transition: border-color 150ms;
}

.card.card:hover {
  border-color: var(--mantine-color-primary-filled);
}
