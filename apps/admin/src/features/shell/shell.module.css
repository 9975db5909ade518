.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 36px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--mantine-color-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.link:hover {
  background: var(--app-background);
}

.link[aria-current='page'] {
  background: var(--mantine-color-primary-light);
  color: var(--mantine-color-primary-light-color);
  font-weight: 600;
}

.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 400;
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}
