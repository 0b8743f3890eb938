import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from "react";

import { useServices } from "@/hooks/useServices";
import type { MapWebViewProps } from "@/services/MapWebView";

import { MAP_IFRAME_SCRIPT } from "./mapIframeScript";

/** Runs the real map page in a browser, over generated tiles that fail to load in the offline scenario. */
export function MapIframe({ ref, html, accessibilityLabel, onMessage }: MapWebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const isConnected = useServices().connectivity.getState();
  const pageHtml = useMemo(
    () => html.replace("</body>", `<script>const IS_CONNECTED = ${isConnected};${MAP_IFRAME_SCRIPT}</script></body>`),
    [html, isConnected],
  );

  useImperativeHandle(
    ref,
    () => ({ injectJavaScript: (script) => iframeRef.current?.contentWindow?.postMessage(script, "*") }),
    [],
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(String(event.data));
    }
    window.addEventListener("message", forwardMessage);
    return () => window.removeEventListener("message", forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={pageHtml}
      sandbox="allow-scripts"
      style={{ width: "100%", height: "100%", border: 0 }}
    />
  );
}
