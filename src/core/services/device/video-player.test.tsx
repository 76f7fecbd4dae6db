import { runInNewContext } from "node:vm";

import { render } from "@testing-library/react-native";
import { WebView } from "react-native-webview";

import { VideoPlayer } from "./video-player";

jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "app.lakhwise" } } }));
jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));

const VIDEO = { videoId: "abcDEF12_-3" };
const SEARCH = { searchQuery: "EMI & prepayment" };

function renderPlayer(source) {
  const onReady = jest.fn();
  const onError = jest.fn();
  render(<VideoPlayer source={source} onReady={onReady} onError={onError} />);
  const [webViewProps] = WebView.mock.lastCall;
  return { webViewProps, onReady, onError };
}

/** Runs the embed page's inline script, and returns the options that it passes to `YT.Player`. */
function runEmbedScript({ source, onMessage }) {
  const [, script] = source.html.match(/<script>(.*?)<\/script>/s);
  const Player = jest.fn();
  const postMessage = (data) => onMessage({ nativeEvent: { data } });
  runInNewContext(`${script}; onYouTubeIframeAPIReady();`, {
    YT: { Player },
    window: { ReactNativeWebView: { postMessage } },
  });
  return Player.mock.lastCall[1];
}

describe("an embedded video", () => {
  it("uses the application id as the referrer", () => {
    const { webViewProps } = renderPlayer(VIDEO);

    expect(webViewProps.source.baseUrl).toBe("https://app.lakhwise/");
  });

  it("passes videoId to the YouTube player", () => {
    const { webViewProps } = renderPlayer(VIDEO);

    expect(runEmbedScript(webViewProps).videoId).toBe("abcDEF12_-3");
  });

  it("calls onReady when the YouTube player is ready", () => {
    const { webViewProps, onReady } = renderPlayer(VIDEO);

    runEmbedScript(webViewProps).events.onReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it("calls onError when the YouTube player reports a removed video", () => {
    const { webViewProps, onError } = renderPlayer(VIDEO);

    runEmbedScript(webViewProps).events.onError({ data: 100 });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe("a search", () => {
  it("loads YouTube's results for the encoded query", () => {
    const { webViewProps } = renderPlayer(SEARCH);

    expect(webViewProps.source).toEqual({
      uri: "https://m.youtube.com/results?search_query=EMI%20%26%20prepayment",
    });
  });

  it("calls onReady when the page loads", () => {
    const { webViewProps, onReady } = renderPlayer(SEARCH);

    webViewProps.onLoad();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it("does not call onReady when an HTTP error page loads", () => {
    const { webViewProps, onReady } = renderPlayer(SEARCH);

    webViewProps.onHttpError();
    webViewProps.onLoad();

    expect(onReady).not.toHaveBeenCalled();
  });
});

it.each(["onError", "onHttpError", "onRenderProcessGone", "onContentProcessDidTerminate"])(
  "calls onError on the WebView's %s",
  (eventName) => {
    const { webViewProps, onError } = renderPlayer(VIDEO);

    webViewProps[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

describe("navigation", () => {
  it.each([
    { url: "https://app.lakhwise/", isTopFrame: true },
    { url: "https://www.youtube.com/watch?v=abc", isTopFrame: true },
    { url: "https://m.youtube.com/watch?v=abc", isTopFrame: undefined },
    { url: "https://example.com/frame", isTopFrame: false },
    { url: "about:blank", isTopFrame: false },
  ])("allows $url with isTopFrame=$isTopFrame", (request) => {
    const { webViewProps } = renderPlayer(VIDEO);

    expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(true);
  });

  it.each([
    { url: "https://example.com/", isTopFrame: true },
    { url: "https://example.com/", isTopFrame: undefined },
    { url: "https://www.youtube.com.example.com/", isTopFrame: true },
    { url: "https://example.com/https://www.youtube.com/", isTopFrame: true },
    { url: "http://www.youtube.com/", isTopFrame: true },
    { url: "intent://www.youtube.com/watch?v=abc", isTopFrame: undefined },
    { url: "vnd.youtube://abc", isTopFrame: false },
  ])("blocks $url with isTopFrame=$isTopFrame", (request) => {
    const { webViewProps } = renderPlayer(VIDEO);

    expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(false);
  });

  it.each([
    { url: "https://example.com/", errorCount: 1 },
    { url: "https://m.youtube.com/watch?v=abc", errorCount: 0 },
    { url: "data:text/html;charset=utf-8;base64,", errorCount: 0 },
  ])("calls onError $errorCount times after navigating to $url", ({ url, errorCount }) => {
    const { webViewProps, onError } = renderPlayer(VIDEO);

    webViewProps.onNavigationStateChange({ url });

    expect(onError).toHaveBeenCalledTimes(errorCount);
  });

  it("disables each WebView default that opens another app or window", () => {
    const { webViewProps } = renderPlayer(VIDEO);

    expect(webViewProps).toMatchObject({
      originWhitelist: ["*"],
      allowsLinkPreview: false,
      onOpenWindow: expect.any(Function),
    });
  });
});
