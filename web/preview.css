@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html {
  color-scheme: dark;
  background: #1d1e24;
  accent-color: #f0ce78;
}

/* The body is the phone: its transform keeps the app's sheets inside the frame. */
body {
  height: 100dvh;
  margin: 0;
  transform: translateZ(0);
}

#phone {
  display: flex;
  height: 100%;
  overflow: hidden;
}
#phone * {
  scrollbar-width: none;
}

#panel {
  content-visibility: auto;
  contain-intrinsic-height: 700px;
  position: absolute;
  top: 100%;
  box-sizing: border-box;
  width: 100%;
  padding: 16px;
  font:
    14px/1.5 Inter-Regular,
    sans-serif;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  margin: 0 0 12px;
  padding: 12px 16px;
  border: 1px solid #4a4b54;
  border-radius: 12px;
}
#panel legend {
  padding: 0 6px;
  color: #f0ce78;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}
#panel button {
  padding: 8px 14px;
  border: 1px solid #4a4b54;
  border-radius: 8px;
  background: #111217;
  font: inherit;
}
#panel button:active {
  background: #4a4b54;
}
#panel p {
  width: 100%;
  margin: 0;
  color: #b6b6be;
}

@media (min-width: 800px) {
  body {
    width: 390px;
    height: min(844px, 100dvh - 48px);
    margin: 24px 0 0 calc(50% - 380px);
    border-radius: 24px;
    box-shadow:
      0 0 0 10px #000,
      0 0 0 11px #4a4b54;
  }
  #phone {
    border-radius: inherit;
  }
  #panel {
    top: 0;
    left: 420px;
    width: 350px;
    padding: 0;
  }
}
