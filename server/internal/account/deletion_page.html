{{if eq .Step "done"}}
<h1>{{.Text.DoneTitle}}</h1>
<p>{{.Text.DoneMessage}}</p>
{{else}}
<h1>{{.Text.Title}}</h1>
<p>{{.Text.Summary}}</p>
<form method="post" action="?lang={{.Language}}">
  {{if eq .Step "email"}}
  <label for="email">{{.Text.EmailLabel}}</label>
  <input id="email" name="email" type="email" dir="ltr" autocomplete="email" value="{{.Email}}" required />
  {{with .Error}}<p role="alert">{{.}}</p>{{end}}
  <button>{{.Text.SendCode}}</button>
  {{else}}
  <label for="code">{{.Text.CodeLabel}} <bdi>{{.Email}}</bdi></label>
  <input name="email" type="hidden" value="{{.Email}}" />
  <input id="code" name="code" inputmode="numeric" dir="ltr" autocomplete="one-time-code" required autofocus />
  {{with .Error}}<p role="alert">{{.}}</p>{{end}}
  <button class="danger">{{.Text.Delete}}</button>
  <a href="?lang={{.Language}}">{{.Text.StartAgain}}</a>
  {{end}}
</form>
<section>
  <h2>{{.Text.DeletedTitle}}</h2>
  <ul>{{range .Text.DeletedItems}}<li>{{.}}</li>{{end}}</ul>
  <h2>{{.Text.KeptTitle}}</h2>
  <ul>{{range .Text.KeptItems}}<li>{{.}}</li>{{end}}</ul>
</section>
{{end}}
