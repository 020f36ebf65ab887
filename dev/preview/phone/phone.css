@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a field. */
input,
textarea {
  outline: none;
}

/*
 * A browser has no system text size, so the preview zooms each text. The exceptions mirror the
 * texts that set maxFontSizeMultiplier or allowFontScaling, which react-native-web ignores.
 */
.large-text [dir='auto'] {
  zoom: 1.5;
}

.large-text :is(h1[dir], [data-testid='sync-indicator'] [dir]) {
  zoom: 1.3;
}

.large-text :is(input[dir], [role='timer'][dir], [role='tab'] [dir]) {
  zoom: 1.1;
}

.large-text :is([data-testid='dial'], [role='img']) [dir] {
  zoom: 1;
}
