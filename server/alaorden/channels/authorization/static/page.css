:root { color-scheme: light dark; --background: #f5f8fa; --surface: #fff; --border: #b8c4cc; --text: #101418; --muted: #566570; --accent: #0369a1; --on-accent: #fff; }

@media (prefers-color-scheme: dark) { :root { --background: #101418; --surface: #151c22; --border: #3c4650; --text: #f7fafc; --muted: #93a1ab; --accent: #7dd3fc; --on-accent: #0a1117; } }

body { max-width: 420px; margin: 0 auto; padding: 32px 20px; background: var(--background); color: var(--text); font: 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }

h1 { margin: 20px 0 8px; font-size: 26px; font-weight: 800; line-height: 1.2; }

p { margin: 0 0 24px; color: var(--muted); }

strong { color: var(--text); }

.logo { width: 56px; margin: 0; border-radius: 18px 18px 18px 4px; background: var(--accent); color: var(--on-accent); font-size: 26px; font-weight: 800; line-height: 56px; text-align: center; }

label, .button { display: flex; align-items: center; gap: 12px; box-sizing: border-box; width: 100%; min-height: 50px; margin-bottom: 10px; padding: 12px 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); color: var(--text); font: inherit; font-weight: 700; text-decoration: none; }

label:has(:checked) { border-color: var(--accent); }

input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--accent); }

.button { justify-content: center; background: none; }

.button.primary { margin-top: 24px; border-color: var(--accent); background: var(--accent); color: var(--on-accent); }

.button:active, .button:disabled { opacity: 0.6; }
