@font-face {
  font-family: NotoSans-Regular;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars nor an outline around a focused input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
