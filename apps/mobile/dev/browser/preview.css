/* A phone-sized frame in a desktop window. Sheets mount in a sibling of #root. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

html {
  background: #d9d6cd;
}

/* On a phone, React Native swaps left and right for text in a right-to-left layout. */
[dir='rtl'][style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}

[dir='rtl'][style*='text-align: right']:not(input, textarea) {
  text-align: left !important;
}

input,
textarea {
  outline: none;
}

.toast,
dialog {
  font-family: Inter-Regular, NotoSansBengali-Regular, NotoSansArabic-Regular, sans-serif;
  font-size: 14px;
}

.toast {
  position: fixed;
  z-index: 10000;
  inset: auto 24px 88px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #303634;
  color: #fff;
  text-align: center;
  pointer-events: none;
}

dialog {
  width: 250px;
  padding: 8px 20px 12px;
  border: 0;
  border-radius: 24px;
}

dialog h2 {
  font-size: 18px;
}

dialog button {
  padding: 12px;
  border: 0;
  background: none;
  color: #0b6b55;
  font: inherit;
}
