// Gesture Handler needs no root view in a browser, so it and Reanimated stay out of the entry bundle.
export { Fragment as GestureRoot } from 'react';
