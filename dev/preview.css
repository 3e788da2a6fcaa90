html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9dee2;
  color: #111827;
  font:
    13px PlusJakartaSans-Medium,
    sans-serif;
}

/* The transform makes the frame the containing block of sheets and dialogs, which are fixed. */
#phone {
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #14532d;
  transform: translateZ(0);
}
#phone * {
  scrollbar-width: none;
}
#phone [role='dialog'],
#phone [role='alertdialog'] {
  outline: none;
}
/* A covered screen keeps its layout on the phone. At zero height, its lists would mount every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
/* A multiline TextInput grows with its text on the phone. */
#phone textarea {
  field-sizing: content;
}
/* react-native-web's switch is half the size of the phone's. Its children are the track and the thumb. */
#phone div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}
/* With :has() on their parent, every change to the document would restyle all of it. */
#phone div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 14px !important;
}
#phone div:has(+ input[role='switch']) {
  width: 22px !important;
  height: 22px !important;
  margin: 3px !important;
  box-shadow: none !important;
}
#phone div:has(+ input[role='switch']:checked) {
  margin-left: -25px !important;
}
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.notice {
  margin: auto;
  padding: 32px;
  color: #fff;
  font-size: 16px;
  line-height: 1.5;
  text-align: center;
}

.system-overlay {
  position: absolute;
  z-index: 100000;
  inset: 12px 12px auto;
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 8px 32px #0005;
}
.system-overlay pre {
  max-height: 50vh;
  margin: 0;
  overflow: auto;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#panel {
  position: fixed;
  z-index: 100001;
  top: 0;
  left: 50%;
  max-height: 100%;
  overflow: auto;
  border-radius: 0 0 12px 12px;
  background: #fff;
  box-shadow: 0 4px 24px #0003;
  transform: translateX(-50%);
}
#panel summary {
  padding: 0 10px;
  font-size: 10px;
  cursor: pointer;
}
#panel details[open] {
  width: 260px;
  padding: 12px 16px;
}
#panel details[open] summary {
  padding: 0;
  font:
    15px PlusJakartaSans-Bold,
    sans-serif;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
#panel legend {
  padding: 0 0 6px;
  color: #4b5563;
  font-family: PlusJakartaSans-Bold, sans-serif;
}
#panel label,
#panel output {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}
#panel select {
  width: 144px;
}
#panel :is(button, select, input),
.notice button,
.system-overlay :is(button, input) {
  padding: 5px 10px;
  border: 1px solid #e5e7eb;
  border-radius: 8px;
  background: #f3f4f6;
  color: #111827;
  font: inherit;
}

@media (min-width: 760px) {
  #phone {
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 8px solid #111827;
    border-radius: 36px;
  }
  #panel {
    position: static;
    max-height: calc(100% - 40px);
    border-radius: 16px;
    transform: none;
  }
}
