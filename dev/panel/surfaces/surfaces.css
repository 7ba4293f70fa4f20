.surface-preview {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px;
  width: 100%;
  padding: 20px 0;
  border-radius: 20px;
  background: linear-gradient(160deg, #4a6b7c, #273849);
  color: #fff;
  font:
    13px Figtree_500Medium,
    sans-serif;
}
.surface-preview * {
  box-sizing: border-box;
  margin: 0;
}
.surface-preview :is(b, strong) {
  font-family: Figtree_700Bold, sans-serif;
  font-weight: normal;
}
.surface-preview button:disabled {
  cursor: default;
}

/* The defaults of an Android LinearLayout and TextView. */
.surface-preview .android-widget :is(div, button) {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: flex-start;
  max-width: 100%;
  overflow: hidden;
  border: 0 solid;
}
.android-widget span {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  flex: none;
  max-width: 100%;
  overflow: hidden;
  overflow-wrap: break-word;
}
.android-widget span:last-child {
  flex-shrink: 1;
}

.lock-widget {
  width: 100%;
}
.surface-preview .lock-widget button {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 170px;
  margin: auto;
  padding: 9px 14px;
  border-radius: 14px;
  background: #ffffff26;
  text-align: left;
}
.lock-widget strong {
  display: block;
  font-size: 19px;
  font-variant-numeric: tabular-nums;
}

.watch {
  display: grid;
  place-items: center;
  width: 164px;
  height: 192px;
  padding: 14px;
  border: 4px solid #3b423e;
  border-radius: 48px;
  background: #000;
  text-align: center;
}
.surface-preview .watch-dose {
  width: 124px;
  height: 124px;
  border-radius: 50%;
  background: var(--hero-gradient);
  font-size: 15px;
}
.surface-preview .watch-dose:disabled {
  border: 3px solid;
  background: none;
  color: var(--primary);
}
.watch-dose strong {
  display: block;
  font-size: 17px;
}
.watch-tsh {
  place-items: start stretch;
  align-content: start;
  color: var(--text-muted);
  text-align: left;
}
.watch-tsh strong {
  color: var(--primary);
  font-size: 30px;
}
.watch-tsh svg {
  fill: #fff;
}
.watch-tsh rect {
  fill: var(--band);
}
.watch-tsh polyline {
  fill: none;
  stroke: var(--primary);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.watch-symptoms {
  place-items: stretch;
  gap: 5px;
  overflow-y: auto;
  scrollbar-width: none;
}
.surface-preview .watch-symptoms button {
  padding: 9px;
  border-radius: 18px;
  background: var(--band);
}
.surface-preview .watch-symptoms [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
