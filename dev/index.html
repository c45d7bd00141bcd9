<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Awwab</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Tajawal-Regular;
        src: url('/assets/assets/fonts/Tajawal-Regular.ttf');
      }
      @font-face {
        font-family: Tajawal-Medium;
        src: url('/assets/assets/fonts/Tajawal-Medium.ttf');
      }
      @font-face {
        font-family: Tajawal-Bold;
        src: url('/assets/assets/fonts/Tajawal-Bold.ttf');
      }
      @font-face {
        font-family: Amiri-Regular;
        src: url('/assets/assets/fonts/Amiri-Regular.ttf');
      }
      @font-face {
        font-family: AmiriQuran-Regular;
        src: url('/assets/assets/fonts/AmiriQuran-Regular.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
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
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      .workbench {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 40px;
        padding: 0 20px;
        height: 100%;
        background: #e9e4d6;
        color: #14231e;
        accent-color: #2e6f59;
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      .workbench iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100% - 40px);
        border: 10px solid #14231e;
        border-radius: 52px;
        background: #14231e;
        box-shadow: 0 12px 32px rgb(20 35 30 / 25%);
      }
      .workbench aside {
        flex: 0 1 712px;
        max-height: calc(100% - 40px);
        overflow-y: auto;
        scrollbar-width: thin;
      }
      .workbench .panels {
        columns: 340px;
        column-gap: 12px;
      }
      .workbench fieldset {
        display: grid;
        gap: 8px;
        min-width: 0;
        margin: 0 0 12px;
        border: 0;
        border-radius: 14px;
        padding: 12px 16px;
        background: #fffdf8;
        overflow-wrap: anywhere;
        break-inside: avoid;
      }
      .workbench legend {
        float: left;
        padding: 0;
        color: #7a5f1e;
        font-weight: 600;
      }
      .workbench :is(button, select) {
        border: 0;
        border-radius: 14px;
        padding: 5px 8px;
        background: #e4f0e9;
        color: #1d3a33;
        font: inherit;
        font-size: 13px;
        cursor: pointer;
      }
      .workbench button {
        margin: 0 4px 4px 0;
      }
      .workbench button:is(:active, :disabled) {
        opacity: 0.5;
      }
      .workbench select {
        max-width: 70%;
      }
      .workbench label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
      }
      .workbench ul {
        max-height: 160px;
        margin: 0;
        padding-left: 16px;
        overflow-y: auto;
        scrollbar-width: thin;
      }
      .workbench img {
        max-width: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/main.bundle?platform=web&dev=true"></script>
  </body>
</html>
