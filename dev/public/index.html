<!doctype html>
<html lang="he" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover" />
    <title>כינור</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'NotoSerifHebrew-Medium';
        src: url('/assets/assets/fonts/NotoSerifHebrew-Medium.ttf');
      }
      @font-face {
        font-family: 'NotoSerifHebrew-Bold';
        src: url('/assets/assets/fonts/NotoSerifHebrew-Bold.ttf');
      }
      @font-face {
        font-family: 'Heebo-Regular';
        src: url('/assets/assets/fonts/Heebo-Regular.ttf');
      }
      @font-face {
        font-family: 'Heebo-Medium';
        src: url('/assets/assets/fonts/Heebo-Medium.ttf');
      }
      @font-face {
        font-family: 'Heebo-Bold';
        src: url('/assets/assets/fonts/Heebo-Bold.ttf');
      }
      @font-face {
        font-family: 'MaterialDesignIcons';
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        position: relative;
        user-select: none;
      }
      #root.splash {
        background: #0a4f4a url('/assets/assets/logo.svg') center / 144px
          no-repeat;
      }
      * {
        scrollbar-width: none;
        overflow-anchor: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A native multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Gesture Handler sets touch-action: none, which blocks touch scrolling. */
      [style*='touch-action: none']:not([role='slider']) {
        touch-action: pan-y !important;
      }
      #panel {
        display: none;
        width: 300px;
        height: min(844px, 100% - 32px);
        overflow-y: auto;
        color: #172725;
        font: 14px/1.4 'Heebo-Regular';
      }
      #panel h2 {
        margin: 16px 0 8px;
        font: 14px 'Heebo-Bold';
      }
      #panel ul {
        display: grid;
        gap: 8px;
        margin: 0;
        padding: 0;
      }
      #panel li {
        display: grid;
        grid-template-columns: 1fr auto;
        align-items: center;
        gap: 4px;
        padding: 12px;
        border-radius: 12px;
        background: #fff;
      }
      #panel p {
        grid-column: span 2;
        margin: 0;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      #panel :empty::before {
        content: 'None';
      }
      /* A desktop browser shows the app in a phone-sized frame. */
      @media (pointer: fine) and (min-width: 600px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 32px;
          background: #c9d1ce;
        }
        #root {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow: 0 12px 40px #0004;
        }
      }
      @media (pointer: fine) and (min-width: 760px) {
        #panel {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <div id="root" class="splash"></div>
    <aside id="panel" lang="en" dir="ltr">
      <h2>Last opened link</h2>
      <p id="last-link" dir="auto"></p>
      <h2>Delivered reminders</h2>
      <ul id="displayed"></ul>
      <h2>Pending reminders</h2>
      <ul id="pending"></ul>
    </aside>
    <template id="notification-template">
      <li>
        <time></time>
        <button type="button"></button>
        <p dir="rtl"></p>
      </li>
    </template>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
