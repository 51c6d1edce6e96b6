<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <link rel="icon" href="data:," />
  <title>Lowtide controls</title>
  <style>
    :root {
      color-scheme: light dark;
      font:
        15px/1.5 system-ui,
        sans-serif;
    }
    body {
      max-width: 40rem;
      margin: 2rem auto;
      padding: 0 1rem;
    }
    h2 {
      margin: 2rem 0 0.5rem;
      font-size: 1.1rem;
    }
    article,
    form {
      margin-bottom: 0.5rem;
      padding: 0.75rem 1rem;
      border: 1px solid #8886;
      border-radius: 12px;
    }
    form,
    .row {
      display: flex;
      flex-wrap: wrap;
      align-items: end;
      gap: 0.5rem;
    }
    .row {
      align-items: center;
      padding: 0.25rem 0;
    }
    .row > :first-child {
      flex: 1;
    }
    label {
      display: grid;
      font-size: 0.85rem;
    }
    button,
    input {
      padding: 0.4rem 0.75rem;
      border: 1px solid #8886;
      border-radius: 8px;
      font: inherit;
    }
    pre {
      margin: 0;
      font: inherit;
      white-space: pre-wrap;
    }
  </style>
  <h1>Lowtide controls</h1>
  <output id="result">&nbsp;</output>

  <h2>Simulated chargers</h2>
  <div id="chargers"></div>
  <form id="pair-form">
    <label>Charger ID from the app <input name="ocppId" size="28" required /></label>
    <button>Pair a new charger</button>
  </form>

  <h2>Spot price of one hour</h2>
  <form id="price-form">
    <label>Area <input name="area" value="SE3" size="6" required /></label>
    <label
      >Hour, by this computer's clock <input name="startsAt" type="datetime-local" required
    /></label>
    <label>€/MWh <input name="pricePerMwh" value="40" size="6" required /></label>
    <button>Set price</button>
  </form>

  <h2>Mailbox</h2>
  <div id="mails"></div>

  <script type="module">
    const getElement = (id) => document.getElementById(id);

    function createElement(tag, properties, ...children) {
      const element = Object.assign(document.createElement(tag), properties);
      element.append(...children);
      return element;
    }

    async function postJson(path, body) {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
      getElement('result').value = response.ok ? 'Done.' : (await response.json()).message;
      await refreshState();
    }

    function renderCharger({ ocppId, isConnected, ignoresCommands, connectors }) {
      const renderButton = (label, action, connectorNo) =>
        createElement(
          'button',
          { onclick: () => postJson('/actions', { ocppId, action, connectorNo }) },
          label,
        );
      const renderRow = (title, ...buttons) =>
        createElement('div', { className: 'row' }, createElement('span', {}, title), ...buttons);

      return createElement(
        'article',
        {},
        renderRow(
          ocppId,
          isConnected
            ? renderButton('Disconnect', 'disconnect')
            : renderButton('Reconnect', 'reconnect'),
          ignoresCommands
            ? renderButton('Obey commands', 'obeyCommands')
            : renderButton('Ignore commands', 'ignoreCommands'),
        ),
        ...connectors.map(({ connectorNo, hasCar, status }) =>
          renderRow(
            `Connector ${connectorNo}: ${status}`,
            hasCar
              ? renderButton('Unplug', 'unplug', connectorNo)
              : renderButton('Plug in', 'plugIn', connectorNo),
            status === 'Faulted'
              ? renderButton('Clear fault', 'clearFault', connectorNo)
              : renderButton('Fault', 'fault', connectorNo),
          ),
        ),
      );
    }

    const renderMail = ({ to, subject, text }) =>
      createElement(
        'article',
        {},
        createElement('b', {}, `${to}: ${subject}`),
        createElement('pre', {}, text),
      );

    let renderedJson;
    async function refreshState() {
      const json = await (await fetch('/state')).text();
      // Rendering an unchanged state would clear the text selection.
      if (json === renderedJson) return;
      renderedJson = json;
      const { chargers, mails } = JSON.parse(json);
      getElement('chargers').replaceChildren(...chargers.map(renderCharger));
      getElement('mails').replaceChildren(...mails.map(renderMail));
    }

    getElement('pair-form').onsubmit = (event) => {
      event.preventDefault();
      postJson('/chargers', Object.fromEntries(new FormData(event.target)));
    };
    getElement('price-form').onsubmit = (event) => {
      event.preventDefault();
      const fields = Object.fromEntries(new FormData(event.target));
      postJson('/prices', { ...fields, startsAt: new Date(fields.startsAt) });
    };
    getElement('price-form').startsAt.value = `${new Date().toLocaleString('sv').slice(0, 13)}:00`;

    setInterval(refreshState, 1000);
    await refreshState();
  </script>
</html>
