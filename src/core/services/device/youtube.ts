import type { WebViewProps } from "react-native-webview";

import type { VideoSource } from "@/core/services/services";

import { getApplicationId } from "./build-settings";

/** The embed page posts one of these two messages for each player event. */
export const READY_MESSAGE = "ready";
export const ERROR_MESSAGE = "error";

const YOUTUBE_URL_PATTERN = /^https:\/\/([a-z]+\.)?youtube\.com\//;

/** YouTube identifies an embedding app by this referrer, and fails with error 153 without it. */
function getEmbedBaseUrl(): string {
  return `https://${getApplicationId()}/`;
}

/** A removed or blocked video loads with HTTP 200, so only the IFrame Player API reports it. */
function buildEmbedHtml(videoId: string): string {
  return `<!doctype html>
<html>
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="strict-origin-when-cross-origin" />
    <style>
      html, body, #player { display: block; width: 100%; height: 100%; margin: 0; }
    </style>
  </head>
  <body>
    <div id="player"></div>
    <script>
      function reportReady() {
        window.ReactNativeWebView.postMessage("${READY_MESSAGE}");
      }
      function reportFailure() {
        window.ReactNativeWebView.postMessage("${ERROR_MESSAGE}");
      }
      function onYouTubeIframeAPIReady() {
        new YT.Player("player", {
          videoId: "${encodeURIComponent(videoId)}",
          playerVars: { autoplay: 1, playsinline: 1, rel: 0 },
          events: { onReady: reportReady, onError: reportFailure },
        });
      }
    </script>
    <script src="https://www.youtube.com/iframe_api" onerror="reportFailure()"></script>
  </body>
</html>`;
}

export function buildWebViewSource(source: VideoSource): WebViewProps["source"] {
  if ("videoId" in source) {
    return { html: buildEmbedHtml(source.videoId), baseUrl: getEmbedBaseUrl() };
  }
  const query = encodeURIComponent(source.searchQuery);
  return { uri: `https://m.youtube.com/results?search_query=${query}` };
}

/** iOS also submits the embed page's own load and every subframe of YouTube's pages. */
export function isNavigationAllowed(request: {
  readonly url: string;
  readonly isTopFrame?: boolean;
}): boolean {
  const { url, isTopFrame } = request;
  // Android omits `isTopFrame`.
  const isHttpsSubframe = isTopFrame === false && url.startsWith("https://");
  const isLocalPage = url === getEmbedBaseUrl() || url.startsWith("about:");
  return isHttpsSubframe || isLocalPage || YOUTUBE_URL_PATTERN.test(url);
}
