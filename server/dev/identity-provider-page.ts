function escapeHtml(text: string): string {
  return text.replaceAll(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderLoginPage(email: string, errorMessage = ''): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Development identity provider</title>
<style>
  :root { color-scheme: light dark; font: 16px system-ui; }
  form { display: grid; gap: 16px; max-width: 320px; margin: 48px auto; }
  label { display: grid; gap: 4px; }
  input, button { padding: 12px; font: inherit; }
</style>
<form method="post">
  <h1>Development identity provider</h1>
  <label>Email <input name="email" value="${escapeHtml(email)}"></label>
  <label>Password <input name="password" type="password" autofocus></label>
  <div role="alert">${errorMessage}</div>
  <button>Continue</button>
  <button name="cancel" value="true">Cancel</button>
</form>
</html>`;
}
