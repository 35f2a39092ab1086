:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* Small phones have a plain status bar and a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The status bar and the home indicator. */
body::before,
body::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

body::before {
  content: '9:41';
  top: 0;
  left: 32px;
  color: #e0e0e0;
  font: 15px / var(--inset-top) Inter-SemiBold;
}

body::after {
  content: '';
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #e0e0e0;
}

/* The navigator hides covered screens with display: none. FlashList then
   measures every row as empty and renders all of them, freezing the tab. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Approximates the system's font scaling, which the order mirror opts out of. */
.large-text :is(div[dir='auto'], h1, h2, h3, input, textarea) {
  zoom: 1.3;
}

.large-text [data-testid='mirror-document'] * {
  zoom: 1 !important;
}

.share-sheet {
  width: auto;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px 16px calc(var(--inset-bottom) + 12px);
  border: 0;
  border-radius: 14px 14px 0 0;
  background: #f2f2f7;
  color: #1c1c1e;
  font: 14px / 1.4 Inter-Regular;
}

.share-sheet h2 {
  margin: 0;
  font: 17px Inter-SemiBold;
}

.share-sheet p {
  margin: 8px 0;
}

.share-sheet a {
  color: #0060df;
}

.share-sheet img {
  display: block;
  max-width: 100%;
  max-height: 50vh;
  margin: 12px auto;
}

.share-sheet button {
  width: 100%;
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: #ffffff;
  color: #0060df;
  font: 16px Inter-SemiBold;
}
