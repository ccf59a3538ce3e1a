:root {
  --background: #f6f7f9;
  --card: #fff;
  --border: #e4e6eb;
  --text: #111318;
  --muted: #5f6673;
  --primary: #2563eb;
  --link: #1d4ed8;
  --container: #e8effe;
  --grid: #2563eb1a;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #101014;
    --card: #1a1c22;
    --border: #23262f;
    --text: #fff;
    --muted: #a8a8b3;
    --link: #60a5fa;
    --container: #0e1b2e;
    --grid: #60a5fa17;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 68rem;
  min-height: 100vh;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}
h2,
h3 {
  font-size: 1rem;
  font-weight: 650;
}
li {
  list-style: none;
}
a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
a:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 16px 0;
  font-size: 1.125rem;
  font-weight: 800;
}
footer,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 20px;
}
footer {
  margin-top: 40px;
  padding: 16px 0;
  border-top: 1px solid var(--border);
  color: var(--muted);
  font-size: 0.8125rem;
}
nav a {
  padding: 13px 0;
}

.muted {
  margin-top: 4px;
  color: var(--muted);
}
.card {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.number,
.illustration {
  display: grid;
  place-items: center;
  background: var(--primary);
  color: #fff;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}
.actions .button {
  flex: 1 1 auto;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--primary);
  color: #fff;
  text-align: center;
}
.button:hover {
  text-decoration: none;
  opacity: 0.9;
}
.tonal {
  background: var(--container);
  color: var(--link);
}

.trip {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  align-items: start;
  gap: 24px 48px;
}
.sketch {
  display: block;
  width: 100%;
  max-height: 24rem;
  margin-bottom: 20px;
  border-radius: 20px;
  background:
    linear-gradient(var(--grid) 1px, #0000 0) center / 32px 32px,
    linear-gradient(90deg, var(--grid) 1px, #0000 0) center / 32px 32px,
    var(--container);
}
.sketch polyline,
.sketch path {
  fill: none;
  stroke: var(--link);
  stroke-linecap: round;
  stroke-linejoin: round;
}
.sketch polyline {
  stroke-width: 2.5;
  stroke-dasharray: 2 6;
}
.sketch path {
  stroke-width: 7;
}
.sketch circle {
  fill: var(--primary);
  stroke: #fff;
  stroke-width: 2;
}
.sketch text {
  fill: #fff;
  font-size: 10px;
  font-weight: 700;
  text-anchor: middle;
}
.totals {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px 16px;
  margin-top: 16px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
.totals b {
  display: block;
  color: var(--text);
  font-size: 1.125rem;
}
.days {
  display: grid;
  gap: 16px;
}
.day {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 10px;
  break-after: avoid;
}
.day .cost {
  color: var(--muted);
  font-weight: 400;
}
.cost {
  font-weight: 600;
  white-space: nowrap;
}
.timeline li {
  display: grid;
  grid-template-columns: 2rem minmax(0, 1fr);
  gap: 0 12px;
  break-inside: avoid;
}
.number {
  align-self: center;
  height: 2rem;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}
.stop {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 16px;
}
.stop h3 {
  flex: 1 1 5rem;
}
.stop a {
  margin: -12px;
  padding: 12px;
}
.note {
  white-space: pre-line;
  text-align: left;
}
[dir='rtl'] .note {
  text-align: right;
}
.stop .note {
  width: 100%;
  color: var(--muted);
}
.coordinates {
  display: none;
  color: var(--muted);
}
.leg {
  grid-column: 1 / -1;
  margin-block: 4px;
  margin-inline-start: calc(1rem - 1px);
  padding-block: 2px;
  padding-inline-start: calc(1rem + 28px);
  border-inline-start: 2px dotted var(--muted);
  color: var(--muted);
  font-size: 0.8125rem;
}
.empty {
  padding: 40px 16px;
  color: var(--muted);
  text-align: center;
}

.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  max-width: 26rem;
  margin: 0 auto;
  padding: 32px 0;
  text-align: center;
}
.message .button {
  margin-top: 16px;
  padding: 8px 24px;
}
.illustration {
  width: 128px;
  height: 128px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--container);
  color: var(--link);
}
.illustration .icon {
  width: 56px;
  height: 56px;
  stroke-width: 1.6;
}

.policy {
  max-width: 42rem;
  margin: 16px auto 0;
}
.policy section {
  margin-top: 12px;
}
.policy h1 + p {
  margin: 8px 0 20px;
}
.policy h2 {
  margin-bottom: 4px;
}

@media screen and (min-width: 52rem) {
  body {
    padding: 0 32px;
  }
  header {
    padding: 24px 0;
  }
  .trip {
    grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  }
}

@media screen and (min-width: 52rem) and (min-height: 46rem) {
  .summary {
    position: sticky;
    top: 24px;
  }
}

@media print {
  body,
  .trip,
  .days {
    display: block;
    min-height: 0;
  }
  body {
    background: #fff;
    font-size: 10pt;
    print-color-adjust: exact;
  }
  section,
  .days {
    margin-top: 16px;
  }
  footer,
  .actions,
  .stop a {
    display: none;
  }
  .coordinates {
    display: inline;
  }
  .sketch {
    max-height: 7cm;
  }
  .card {
    padding: 8px 12px;
  }
}
