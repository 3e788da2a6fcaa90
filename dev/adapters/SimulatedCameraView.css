.camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 36%, #4a4f52, #1b1d1f 75%);
}
.camera[data-torch='true'] {
  background: radial-gradient(circle at 50% 36%, #a3a39a, #1b1d1f 75%);
}
.camera img {
  position: absolute;
  top: 36%;
  left: 50%;
  width: 48%;
  aspect-ratio: 1;
  object-fit: contain;
  transform: translate(-50%, -50%) rotate(-4deg);
}
.camera fieldset {
  position: absolute;
  inset: auto 16px calc(env(safe-area-inset-bottom) + 8px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  color: #c4c4cc;
  font-size: 11px;
  white-space: nowrap;
}
.camera fieldset > :is(input, button, label) {
  position: relative;
  min-width: 0;
  padding: 6px 12px;
  border: 1px dashed #fff3;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}
.camera input::placeholder {
  color: #a1a1aa;
}
.camera input[type='file'] {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
}
