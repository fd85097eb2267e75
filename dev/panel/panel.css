body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #dde0ec;
  color: #1a2151;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 56px);
  border: 10px solid #0d112b;
  border-radius: 36px;
  background: #0d112b;
  box-shadow: 0 24px 60px rgb(13 17 43 / 30%);
}
aside {
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100dvh - 36px);
  overflow-y: auto;
  padding: 8px 20px 20px;
  border-radius: 20px;
  background: #fff;
}
h2 {
  margin: 16px 0 6px;
  font-size: 15px;
}
p {
  margin: 4px 0;
  color: #5f6580;
  overflow-wrap: anywhere;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0;
}
select,
input,
button {
  box-sizing: border-box;
  width: 160px;
  padding: 5px 8px;
  border: 1px solid #cdd1e0;
  border-radius: 8px;
  background: #f8f9fc;
  color: inherit;
  font: inherit;
}

@media (width < 840px) {
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}
