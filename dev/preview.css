@font-face {
  font-family: Nunito-Regular;
  src: url('../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Caveat-SemiBold;
  src: url('../src/assets/fonts/Caveat-SemiBold.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #e4ded4;
  color: #33281e;
  font: 14px Nunito-Regular, sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* Phones draw no focus ring on text inputs; the app styles its own. */
#phone :is(input, textarea) {
  outline: none;
}

#panel {
  display: none;
}

@media (min-width: 700px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border: 10px solid #2a241f;
    border-radius: 40px;
  }
  #panel {
    display: block;
    width: 320px;
    max-height: 100dvh;
    overflow-y: auto;
  }
}

#panel section,
.system-prompt {
  margin: 10px 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #fffdf8;
}
#panel h2 {
  margin: 0 0 6px;
  font: 15px Nunito-Bold, sans-serif;
}
#panel p {
  margin: 4px 0;
  white-space: pre-line;
}
#panel label {
  display: flex;
  justify-content: space-between;
  margin: 4px 0;
  text-transform: capitalize;
}
#panel button,
.system-prompt button {
  margin: 2px 4px 2px 0;
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #efe4d0;
  font: inherit;
  cursor: pointer;
}

.system-prompt {
  margin: 40px auto;
}

.system-prompt button {
  min-height: 44px;
}

.date-input {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid gray;
  border-radius: 12px;
  font: 17px Nunito-Regular, sans-serif;
}

/* A browser can find and select text that is fully transparent, which a phone cannot. */
[data-testid='private-content'][aria-hidden='true'] {
  visibility: hidden;
}

/* A covered screen keeps its layout on a phone. Without one, its lists would render every row. */
#phone [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
