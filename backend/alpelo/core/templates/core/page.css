@font-face { font-family: Prompt; font-weight: 400; font-display: swap; src: url({% url "font" 400 %}); }
@font-face { font-family: Prompt; font-weight: 500; font-display: swap; src: url({% url "font" 500 %}); }
@font-face { font-family: Prompt; font-weight: 700; font-display: swap; src: url({% url "font" 700 %}); }

:root {
  --primary: #2E759E;
  --text: #225877;
  --secondary-text: #5B6472;
  --page: #FFF9F1;
  --card: #FFFFFF;
  --tint: #E8F4F8;
  --border: #E5E7EB;
  --danger: #BF1737;
  --danger-tint: #FEF2F2;
  --success: #047857;
  --success-tint: #D9F5EA;
}

* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 400 1rem/1.6 Prompt, system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 1.75rem; line-height: 1.25; }
h2 { margin: 0 0 8px; font-size: 1.125rem; }
p, ul, ol { margin: 0 0 12px; }
ul, ol { padding-left: 24px; }
li + li { margin-top: 4px; }
strong { font-weight: 500; }
a { color: var(--primary); }

.column { max-width: 720px; margin: 0 auto; padding: 0 16px; }
.page-header { padding: 12px 0 56px; border-radius: 0 0 24px 24px; background: var(--primary); color: var(--card); }
.page-header p { margin: 4px 0 0; }
.page-header nav { display: flex; align-items: center; justify-content: space-between; margin-bottom: 20px; }
.page-header nav a { padding: 10px 0 10px 16px; color: inherit; font-weight: 500; }
.brand { display: flex; align-items: center; gap: 4px; font-size: 1.25rem; font-weight: 700; }
.brand svg { width: 36px; height: 36px; }
main.column { margin-top: -32px; }
.card { margin-bottom: 12px; padding: 20px; border-radius: 16px; background: var(--card); box-shadow: 0 1px 4px rgb(34 88 119 / 12%); }
.card > :last-child { margin-bottom: 0; }
.card.tinted { background: var(--tint); box-shadow: none; }
.secondary { color: var(--secondary-text); font-size: 0.875rem; }
.button { display: block; margin-top: 12px; padding: 12px 24px; border: 1.5px solid var(--primary); border-radius: 999px; background: var(--primary); color: var(--card); font-weight: 700; text-align: center; text-decoration: none; }
.button.outline { background: var(--card); color: var(--primary); }
.button:active { opacity: 0.8; }
.page-footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; padding: 8px 16px 24px; font-size: 0.875rem; }
.page-footer a { padding: 12px 0; color: var(--secondary-text); }

@media print {
  body { background: none; }
  .page-header { padding-bottom: 44px; background: none; color: var(--text); }
  .page-header nav a, .page-footer { display: none; }
  .card { border: 1px solid var(--border); box-shadow: none; }
}
