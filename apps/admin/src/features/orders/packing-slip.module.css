/* Paper is white in both colour schemes. */
.slip {
  padding: 48px;
  background: #fff;
  color: #000;
  font-size: 15px;
  box-shadow: var(--mantine-shadow-md);
}

.slip table {
  width: 100%;
  margin-block: 32px 16px;
  border-collapse: collapse;
}

.slip :is(th, td) {
  padding: 10px 16px 10px 0;
  border-bottom: 1px solid #bbb;
  text-align: left;
}

.slip :is(th, td):last-child {
  padding-right: 0;
  text-align: right;
}

.slip tr {
  break-inside: avoid;
}

@media print {
  :root:has(.slip),
  :root:has(.slip) body {
    background: #fff;
    color-scheme: light;
  }

  .toolbar.toolbar {
    display: none;
  }

  .slip {
    padding: 0;
    box-shadow: none;
  }
}

@media screen and (max-width: 36em) {
  .slip {
    padding: 16px;
    font-size: 14px;
  }
}
