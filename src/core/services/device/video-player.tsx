import { useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView, type WebViewMessageEvent, type WebViewNavigation } from "react-native-webview";

import type { VideoPlayerProps } from "@/core/services/services";

import { buildWebViewSource, ERROR_MESSAGE, isNavigationAllowed, READY_MESSAGE } from "./youtube";

/** WebView passes a URL outside `originWhitelist` to another app, before any callback runs. */
const ALL_ORIGINS = ["*"];

/** With an `onOpenWindow` handler, WebView cancels the request instead of loading it. */
function ignoreWindowRequest(): void {}

/** `onError` is final and may follow `onReady`. Unmount the player then, and remount it to retry. */
export function VideoPlayer({ source, onReady, onError }: VideoPlayerProps): ReactElement {
  const hasFailed = useRef(false);
  const isEmbed = "videoId" in source;

  function handleReady(): void {
    // An HTTP error page also emits a load event.
    if (!hasFailed.current) {
      onReady();
    }
  }

  function handleError(): void {
    hasFailed.current = true;
    onError();
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === READY_MESSAGE) {
      handleReady();
    } else if (nativeEvent.data === ERROR_MESSAGE) {
      handleError();
    }
  }

  // Android starts a navigation anyway when `isNavigationAllowed` does not answer within 250 ms.
  function handleNavigation({ url }: WebViewNavigation): void {
    if (url.startsWith("http") && !isNavigationAllowed({ url })) {
      handleError();
    }
  }

  return (
    <WebView
      nestedScrollEnabled={!isEmbed}
      source={buildWebViewSource(source)}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      onNavigationStateChange={handleNavigation}
      onOpenWindow={ignoreWindowRequest}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      onMessage={isEmbed ? handleMessage : undefined}
      onLoad={isEmbed ? undefined : handleReady}
      onError={handleError}
      onHttpError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
