.preview {
  height: 100%;
  display: flex;
  flex-wrap: wrap;
  place-content: safe center;
  align-items: center;
  gap: 16px 40px;
  background: radial-gradient(circle at 45% 40%, #35353b, #19191c 75%);
  color: #fff;
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow: auto;
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 32px);
  display: flex;
  flex-direction: column;
  border: 6px solid #0d0d0f;
  border-radius: 44px;
  outline: 1px solid #55555c;
  background: #000;
  box-shadow: 0 24px 64px #0009;
  overflow: hidden;
}

.phone iframe {
  flex: 1;
  min-height: 0;
  border: 0;
}

.phone header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 28px 0;
  font-size: 13px;
  font-weight: 600;
}

.phone footer {
  width: 120px;
  height: 4px;
  margin: 4px auto 6px;
  border-radius: 2px;
  background: #fff9;
}

.phone.landscape {
  width: 812px;
  height: 390px;
  padding: 0 16px;
}

.phone.landscape :is(header, footer) {
  display: none;
}

.battery {
  width: 18px;
  height: 7px;
  border-radius: 2px;
  background: #fff;
  outline: 1px solid #fff8;
  outline-offset: 1px;
}

.network {
  margin-left: auto;
}

.network::after {
  content: 'Wi-Fi';
}

.preview:has([name='isOnMobileData']:checked) .network::after {
  content: '5G';
}

.preview:has([name='isOffline']:checked) .network::after {
  content: 'No service';
}

.preview:has([name='isInBackground']:checked) .phone::after {
  content: 'Reelkeep is in the background';
  position: absolute;
  inset: 0;
  padding-top: 25%;
  background: #000d;
  text-align: center;
}

.preview aside {
  width: 290px;
}

.preview h1 {
  margin: 0;
  font-size: 22px;
}

.preview p,
.preview small {
  display: block;
  color: #aaa;
}

.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
  border-top: 1px solid #ffffff1a;
  cursor: pointer;
}

.preview input {
  appearance: none;
  width: 44px;
  height: 26px;
  border-radius: 13px;
  background: #55555c radial-gradient(circle, #fff 10px, #fff0 11px) left / 26px
    no-repeat;
  cursor: inherit;
  transition: background 150ms;
}

.preview input:checked {
  background-color: #e50914;
  background-position: right;
}
