<!doctype html>
<html lang="{{.Language}}" dir="{{if eq .Language "ar"}}rtl{{else}}ltr{{end}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Text.Title}} | Islamic All One</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f7f5f0;
        --surface: #ffffff;
        --text: #14211d;
        --muted: #5c6a65;
        --border: #e7e3da;
        --primary: #0b6b55;
        --danger: #b23a2b;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b1311;
          --surface: #15201d;
          --text: #ecf2ef;
          --muted: #98a8a2;
          --border: #24322e;
          --primary: #5fd0ac;
          --danger: #f29484;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body { background: var(--background); color: var(--text); font: 1rem/1.6 system-ui, sans-serif; }
      header { padding: 20px 16px; background: linear-gradient(135deg, #0b6b55, #07392f); color: #f6dfa4; font-weight: 600; text-align: center; }
      main { display: grid; gap: 16px; max-width: 32rem; margin: auto; padding: 24px 16px; overflow-wrap: anywhere; }
      h1 { font-size: 1.75rem; line-height: 1.3; }
      h2, label { font-size: 1rem; font-weight: 600; }
      p, ul { color: var(--muted); }
      ul { padding-inline-start: 20px; }
      section, form { display: grid; gap: 8px; padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
      input, button { width: 100%; min-height: 48px; padding: 8px 16px; border-radius: 16px; font: inherit; }
      input { border: 1px solid var(--muted); background: none; color: inherit; }
      button { border: 0; background: var(--primary); color: var(--background); font-weight: 600; cursor: pointer; }
      button.danger { background: var(--danger); }
      [role='alert'] { color: var(--danger); }
      nav { display: flex; flex-wrap: wrap; justify-content: center; }
      a { padding: 12px; color: var(--primary); text-align: center; }
    </style>
  </head>
  <body>
    <header>Islamic All One</header>
    <main>
      {{template "content" .}}
      <nav>
        <a href="?lang=en" lang="en">English</a>
        <a href="?lang=bn" lang="bn">বাংলা</a>
        <a href="?lang=ar" lang="ar">العربية</a>
        <a href="?lang=tr" lang="tr">Türkçe</a>
      </nav>
    </main>
  </body>
</html>
