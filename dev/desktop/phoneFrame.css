.desktop-preview {
  --screen-height: min(844px, 100vh - 48px);
  --bezel-width: 11px;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 0 24px;
  background: linear-gradient(#e6f2fa, #c3d9ea);
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: var(--screen-height);
  overflow: hidden;
  border: var(--bezel-width) solid #0a121b;
  border-radius: 52px;
  background: #0b2f4f;
  box-shadow:
    0 0 0 2px #4a5b6c,
    0 28px 60px #0b2f4f59;
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-area,
.home-bar {
  position: absolute;
  left: 50%;
  width: 124px;
  border-radius: 16px;
  translate: -50%;
  pointer-events: none;
}

.status-area {
  top: 9px;
  background: #0a121b;
  color: white;
  font-size: 13px;
  font-weight: 600;
  line-height: 30px;
  text-align: center;
}

.home-bar {
  bottom: 7px;
  height: 5px;
  background: #7b8ea1;
}

.lock-screen {
  position: absolute;
  inset: 0;
  padding: 96px 14px 0;
  background: linear-gradient(#0073ad, #0b2f4f 60%, #081d33);
  color: white;
}

.lock-screen time {
  display: block;
  margin-bottom: 48px;
  font-size: 76px;
  font-weight: 600;
  text-align: center;
}

.lock-screen p {
  display: grid;
  gap: 2px;
  margin: 0 0 8px;
  padding: 14px 16px;
  border-radius: 18px;
  background: #ffffff26;
  font-size: 14px;
}
