@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../src/assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('../src/assets/fonts/IBMPlexSans-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  /* scripts/usedIcons.mjs writes it. */
  src: url('../build/icons.ttf');
  font-display: block;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

body {
  background: #e9eaf2;
}

/* On a desktop the app keeps a phone's proportions. */
#app {
  display: flex;
  max-width: 600px;
  margin: auto;
}

/* Fields draw their own focus ring. */
input,
textarea,
select {
  outline: none;
}

/* A date shows in the app's words, and turns into the browser's field while it is edited. */
input:is([type='date'], [type='time']) {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  border: 0;
  border-radius: 5px;
}
input:is([type='date'], [type='time']):not(:focus) {
  opacity: 0;
}

/* A list's arrow keeps the margin of the other fields' icons. */
select {
  margin-right: 12px;
}

/* Or focusing a button scrolls a sheet that is still sliding in. */
[aria-modal] > div {
  overflow: clip !important;
}

/* A covered screen is not drawn, and keeps its styles and layout for the way back. */
[data-screen] {
  contain: strict;
  visibility: visible;
  pointer-events: auto;
}
[data-screen='covered'] {
  content-visibility: hidden;
}
