.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  place-items: center;
  min-height: 100dvh;
  padding: 24px 24px 160px;
  background:
    url('../../assets/skyline.svg') bottom right / min(100%, 780px) no-repeat,
    linear-gradient(#05241e, #05241e) bottom / 100% 12px no-repeat,
    linear-gradient(#07392f, #16806a 62%, #c9a45c);
}
