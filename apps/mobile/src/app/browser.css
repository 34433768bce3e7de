/*
 * The navigator hides a covered screen with `display: none`. FlashList then measures
 * every card as 0 high and draws them all, which takes seconds in a long list. On a phone a covered
 * screen keeps its layout, and this does the same.
 */
[aria-hidden='true']:has([role='main']) {
  display: flex !important;
  visibility: hidden;
}

/* A field that takes the focus while its sheet slides in would scroll the sheet's frame, and leave it too high. */
[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* Text doesn't wait for its font. */
:root {
  --font-regular: 'Inter_400Regular', sans-serif;
  --font-strong: 'Inter_500Medium', sans-serif;
  --font-heavy: 'Inter_700Bold', sans-serif;
}

/* For motion.web.tsx. */
@keyframes turn {
  to {
    transform: rotate(360deg);
  }
}

@keyframes dim {
  to {
    opacity: 0.4;
  }
}
