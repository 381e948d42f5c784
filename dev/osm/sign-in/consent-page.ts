/** With no action, the form is posted to the page's own address, which holds the request. */
export const CONSENT_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Stand-in OpenStreetMap</title>
  <style>
    :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
    main { max-width: 24rem; margin: 3rem auto; padding: 0 1rem; }
    form, label { display: grid; gap: 0.5rem; }
    input, button { min-width: 0; padding: 0.75rem; font: inherit; }
  </style>
  <main>
    <h1>Stand-in OpenStreetMap</h1>
    <p>Changing Table Map asks to read your preferences and to modify the map.</p>
    <p>Any user name will do. Nothing here reaches the real map.</p>
    <form method="post">
      <label>User name <input name="user" value="parent" required /></label>
      <button name="decision" value="allow">Authorize</button>
      <button name="decision" value="deny" formnovalidate>Deny</button>
    </form>
  </main>
</html>
`;
