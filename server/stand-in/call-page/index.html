<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in patient: video call</title>
    <link rel="icon" href="data:," />
    <script type="module" src="call.browser.js"></script>
    <style>
      body {
        max-width: 30rem;
        margin: auto;
        padding: 20px;
        font:
          16px/1.4 system-ui,
          sans-serif;
        color: #333;
      }
      label,
      input {
        display: block;
        box-sizing: border-box;
        width: 100%;
      }
      input,
      button {
        min-height: 44px;
        margin-bottom: 10px;
        padding: 0 15px;
        font: inherit;
      }
      button {
        border: 0;
        border-radius: 8px;
        color: #fff;
        background: #0077c8;
      }
      button:disabled {
        display: none;
      }
      #end {
        background: #c4160f;
      }
      video {
        width: 100%;
        aspect-ratio: 4 / 3;
        border-radius: 10px;
        background: #000;
      }
      #own {
        width: 30%;
        transform: scaleX(-1);
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Stand-in patient</h1>
      <p role="status">
        Sign in as a linked patient. The sample's knee@example.org has the
        sample therapist's password.
      </p>
      <form>
        <label>E-mail <input name="email" type="email" required /></label>
        <label
          >Password <input name="password" type="password" required
        /></label>
        <button>Sign in</button>
      </form>
      <section hidden>
        <button id="call">Call the therapist</button>
        <button id="answer" disabled>Answer</button>
        <button id="end" disabled>Hang up</button>
        <video id="remote" autoplay playsinline></video>
        <video id="own" autoplay playsinline muted></video>
      </section>
    </main>
  </body>
</html>
