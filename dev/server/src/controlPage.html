<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scamlight development controls</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --border: 1px solid light-dark(#dde3ee, #27344d);
        --primary: light-dark(#1d4ed8, #8ab0ff);
        --surface: light-dark(#ffffff, #151f33);
      }
      body {
        max-width: 44rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem 5rem;
        background: light-dark(#f4f6fb, #0b1220);
        color: light-dark(#0f1b33, #eef2fa);
        font:
          1rem/1.45 system-ui,
          sans-serif;
      }
      h1,
      h2 {
        margin: 0;
        line-height: 1.2;
      }
      h3 {
        margin: 1rem 0 0;
        font-size: 1rem;
      }
      p {
        margin: 0.25rem 0;
        color: light-dark(#46536b, #a9b6ce);
      }
      section {
        margin-top: 1rem;
        padding: 1.25rem;
        border: var(--border);
        border-radius: 1.25rem;
        background: var(--surface);
      }
      button {
        min-height: 2.75rem;
        margin: 0.5rem 0.25rem 0 0;
        padding: 0 1rem;
        border: 0;
        border-radius: 0.75rem;
        background: light-dark(#e6edfd, #1b2b4f);
        color: var(--primary);
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
      button:active,
      button[aria-pressed="true"] {
        background: var(--primary);
        color: var(--surface);
      }
      #status:not(:empty) {
        position: fixed;
        inset: auto 0 0;
        padding: 1rem;
        border-top: var(--border);
        background: var(--surface);
        text-align: center;
      }
    </style>
  </head>
  <body>
    <h1>Scamlight development controls</h1>
    <p>Model: <span id="model"></span></p>

    <section id="scenarios" data-route="PUT /dev/scenario">
      <h2>Scenario</h2>
      <p>Applies to every check until changed. Conclusive signals still raise a canned verdict.</p>
      <button name="scenario" value="none">Normal</button>
      <button name="scenario" value="scam">Scam</button>
      <button name="scenario" value="suspicious">Suspicious</button>
      <button name="scenario" value="legit">Legit</button>
      <button name="scenario" value="delay">Delay</button>
      <button name="scenario" value="timeout">Timeout</button>
      <button name="scenario" value="rate_limited">Rate limited</button>
      <button name="scenario" value="invalid_json_once">Invalid JSON once</button>
      <button name="scenario" value="invalid_json_twice">Invalid JSON twice</button>
      <button name="scenario" value="server_error">Server error</button>
    </section>

    <section data-route="PUT /dev/quota">
      <h2>Free checks</h2>
      <p>Applies to every install that has run a check. Reload the app to see the new count.</p>
      <button data-route="POST /dev/quota/reset">Reset quota and rate limits</button>
      <button data-body='{"freeChecksUsed":4}'>Leave one</button>
      <button data-body='{"freeChecksUsed":5}'>Leave none</button>
    </section>

    <section data-route="POST /dev/store/settings">
      <h2>Fake store</h2>
      <p>Applies to every store account.</p>
      <h3>Next purchase</h3>
      <button name="nextOutcome" value="success">Succeeds</button>
      <button name="nextOutcome" value="canceled">Is cancelled</button>
      <button name="nextOutcome" value="failed">Fails</button>
      <button name="nextOutcome" value="pending">Awaits approval</button>
      <button data-route="POST /dev/store/approve">Approve</button>
      <h3>Existing subscriptions</h3>
      <div data-route="POST /dev/store/subscription">
        <button name="state" value="trialing">Trialing</button>
        <button name="state" value="active">Active</button>
        <button name="state" value="past_due">Past due</button>
        <button name="state" value="canceled">Cancelled</button>
        <button name="state" value="expired">Expired</button>
      </div>
      <h3>Store</h3>
      <button data-body='{"isAvailable":true}'>Available</button>
      <button data-body='{"isAvailable":false}'>Unavailable</button>
      <button data-body='{"isTrialEligible":true}'>Offer trial</button>
      <button data-body='{"isTrialEligible":false}'>No trial</button>
      <button data-route="POST /dev/store/reset">Reset store</button>
    </section>

    <div id="status" role="status"></div>

    <script type="module">
      async function showCurrentScenario() {
        const response = await fetch("/dev/scenario");
        const { scenario, modelDescription } = await response.json();
        document.querySelector("#model").textContent = modelDescription;
        for (const button of document.querySelectorAll("#scenarios button")) {
          button.ariaPressed = button.value === scenario;
        }
      }

      /** The body is the button's data-body, or else its name and value. */
      async function sendControlRequest(button) {
        const [method, path] = button.closest("[data-route]").dataset.route.split(" ");
        const fields = button.name ? { [button.name]: button.value } : {};
        const response = await fetch(path, {
          method,
          headers: { "Content-Type": "application/json" },
          body: button.dataset.body ?? JSON.stringify(fields),
        });
        if (!response.ok) {
          throw new Error((await response.json()).message);
        }
      }

      const statusElement = document.querySelector("#status");
      for (const button of document.querySelectorAll("button")) {
        button.addEventListener("click", async () => {
          try {
            await sendControlRequest(button);
            await showCurrentScenario();
            statusElement.textContent = `Applied: ${button.textContent}`;
          } catch (error) {
            statusElement.textContent = `Failed: ${error.message}`;
          }
        });
      }
      await showCurrentScenario();
    </script>
  </body>
</html>
