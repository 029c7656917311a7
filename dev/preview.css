@import '@fontsource-variable/inter';

:root {
  color-scheme: light dark;
}

* {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: light-dark(#d8d5cc, #2a2f2d);
}

input,
textarea {
  outline: none;
}

#root {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

@media (min-width: 500px) {
  #root {
    width: 390px;
    max-height: 844px;
    border-radius: 44px;
  }
}

.date-time-input {
  margin-bottom: 12px;
  padding: 12px;
  border: none;
  border-radius: 12px;
  background: light-dark(#ece9e1, #252e2a);
  font-size: 16px;
}

/* react-native-web draws a Material 2 switch. These rules give it the shape of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    top: 2px;
    left: 2px;
    background: #fff !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    left: 22px;
  }
}
