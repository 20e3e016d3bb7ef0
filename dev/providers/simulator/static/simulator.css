:root {
  color-scheme: light dark;
  --background: light-dark(#f5f8fa, #101418);
  --surface: light-dark(#fff, #151c22);
  --raised: light-dark(#eaf0f4, #1d262e);
  --border: light-dark(#dce4ea, #26313a);
  --text: light-dark(#101418, #f7fafc);
  --muted: light-dark(#566570, #93a1ab);
  --accent: light-dark(#0369a1, #7dd3fc);
  --on-accent: light-dark(#fff, #0a1117);
  --bubble: light-dark(#d9effc, #14384b);
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 24px;
  font-weight: 800;
  line-height: 1.2;
}

h2,
.eyebrow {
  color: var(--muted);
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

header,
nav,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

header {
  justify-content: space-between;
  margin-bottom: 16px;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}

aside {
  display: grid;
  flex: 1 1 280px;
  gap: 12px;
}

iframe {
  width: 100%;
  height: calc(100vh - 110px);
  border: 0;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.dialog {
  max-width: 420px;
}

.dialog .panel {
  gap: 12px;
}

.conversation {
  flex: 3 1 420px;
  height: calc(100vh - 110px);
  min-height: 520px;
}

label,
.hint,
dt,
small {
  color: var(--muted);
  font-size: 13px;
}

input,
select,
textarea,
button,
.button,
nav a {
  min-height: 40px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}

button,
.button,
nav a {
  background: var(--raised);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

button.primary,
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

#samples button {
  min-height: 30px;
  padding: 4px 10px;
  font-size: 12px;
}

#text {
  flex: 1;
  min-width: 0;
}

dl,
dd {
  margin: 0;
}

dd {
  margin-bottom: 6px;
  font:
    12px ui-monospace,
    monospace;
  overflow-wrap: anywhere;
  user-select: all;
}

#messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

#messages li {
  align-self: start;
  max-width: 75%;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--raised);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#messages li.in {
  align-self: end;
  background: var(--bubble);
}

#messages :is(img, video) {
  display: block;
  width: 220px;
  aspect-ratio: 4 / 3;
  border-radius: 10px;
  object-fit: cover;
}
