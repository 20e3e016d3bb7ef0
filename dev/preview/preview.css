@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws no focus ring around inputs, and no scrollbar that takes up width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* Set by textScale.ts. */
[data-font-size] {
  font-size: attr(data-font-size px) !important;
}

[data-line-height] {
  line-height: attr(data-line-height px) !important;
}

body:has(.phone) {
  background: #59636b;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin: auto;
  border: 0;
  border-radius: 32px;
  box-shadow: 0 16px 48px #0006;
}
