@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline field starts at one line and grows. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone. Without one, Records would render every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
