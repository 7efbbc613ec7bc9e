const FRAME_STYLE = { flex: 1, border: 0 };

/** The preview's web view. The website shares the preview's origin, so its document is readable. */
export function IframeWebView({ url, shouldLoadUrl, onLoad, onError }) {
  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (link && !shouldLoadUrl(link.href)) {
      event.preventDefault();
    }
  }

  function handleLoad({ target: { contentDocument } }) {
    // The browser's error page has another origin.
    if (!contentDocument) {
      onError();
      return;
    }
    contentDocument.addEventListener('click', handleClick);
    onLoad(contentDocument.location.href);
  }

  return (
    <iframe
      title="Web page"
      src={url}
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
}
