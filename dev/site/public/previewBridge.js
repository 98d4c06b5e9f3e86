/** Connects a demo page to the preview's IframeWebView, which passes the page script as window.name. */
if (window.parent !== window && window.name !== '') {
  const postEvent = (type, value) =>
    window.parent.postMessage({ type, value }, '*');
  const runScript = script => new Function(script)();

  window.ReactNativeWebView = {
    // This iframe stands for the web view's top frame.
    postMessage: data =>
      postEvent(
        'message',
        JSON.stringify({ ...JSON.parse(data), isTopFrame: true }),
      ),
  };
  window.open = url => postEvent('popUp', new URL(url, location.href).href);
  window.addEventListener('DOMContentLoaded', () =>
    postEvent('load', document.title),
  );
  window.addEventListener('message', ({ source, data }) => {
    if (source === window.parent && data.script) {
      runScript(data.script);
    }
  });
  // The view keeps its own back list, because an iframe shares its history with the preview.
  window.addEventListener('click', event => {
    const link = event.target.closest('a[href]');
    if (link) {
      event.preventDefault();
      postEvent('link', link.href);
    }
  });

  postEvent('commit', location.href);
  runScript(window.name);
}
