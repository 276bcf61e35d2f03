/* A phone's scroll indicators take no width. */
#root * {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.launch-status {
  margin: auto;
  padding: 24px;
  color: #c9d3e6;
  font:
    15px/1.5 system-ui,
    sans-serif;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  /* The delay hides the statuses of a quick launch. */
  animation: fade-in 0.2s 0.5s backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

.camera-frame {
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
}

.system-bars,
.system-bars > div {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 min(9vw, 36px);
  color: white;
  font:
    600 14px system-ui,
    sans-serif;
}

.status-bar::before {
  content: '9:41';
}

.cutout {
  border-radius: 15px;
  background: black;
}

.cutout-top {
  inset: 10px calc(50% - 52px) auto;
  height: 29px;
}

.cutout-left {
  inset: calc(50% - 52px) auto calc(50% - 52px) 10px;
  width: 29px;
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #8a909c;
}

.hinge-book {
  inset-block: 0;
  background: linear-gradient(90deg, #0000000a, #00000059, #ffffff26, #0000000a);
}

.hinge-tabletop {
  inset-inline: 0;
  background: linear-gradient(#0000000a, #00000059, #ffffff26, #0000000a);
}

.calendar.rdp-root {
  --cell-size: min(46px, 12.5vw, 9vh);
  --rdp-accent-color: var(--selection-color);
  --rdp-today-color: var(--selection-color);
  --rdp-day-width: var(--cell-size);
  --rdp-day-height: var(--cell-size);
  --rdp-day_button-width: calc(var(--cell-size) - 4px);
  --rdp-day_button-height: calc(var(--cell-size) - 4px);
  --rdp-outside-opacity: 0.7;
  align-self: center;
  font:
    16px system-ui,
    sans-serif;
}

.calendar-light {
  --selection-color: #112552;
  --selection-text-color: white;
  color: #112552;
}

.calendar-dark {
  --selection-color: #e0a02e;
  --selection-text-color: #112552;
  color: #f2f4f5;
}

.calendar .rdp-month_caption {
  padding-left: 10px;
  font-size: 17px;
}

.calendar .rdp-today .rdp-day_button {
  border: 1.5px solid var(--selection-color);
}

.calendar .rdp-selected .rdp-day_button {
  background: var(--selection-color);
  color: var(--selection-text-color);
  font-size: 16px;
}

/* SVG text defaults to the system font on a phone, but to a serif font in a browser. */
svg text {
  font-family: system-ui, sans-serif;
}
