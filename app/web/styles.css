@font-face {
  font-family: Poppins-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

/* The custom properties come from the theme: see applyAppearance.web.ts. */
body {
  margin: 0;
  overflow: hidden;
  background: var(--canvas);
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

h2 {
  text-wrap-style: balance;
}

:focus-visible {
  outline: 2px solid var(--focus-ring);
  outline-offset: -2px;
}

/* The inner line keeps the ring visible on a control filled with the same blue. */
[role='button']:focus-visible {
  box-shadow: inset 0 0 0 4px var(--canvas);
}

/* A field shows focus with its own border; an overlay takes focus only to hold it. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}
