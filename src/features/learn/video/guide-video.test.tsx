import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { createFakeServices } from "@test/fakes/fake-services";
import { advanceTimers, renderApp, setAppState } from "@test/render-app";
import { openTab, pressButton } from "@test/user-actions";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

async function renderGuide(name, services) {
  const user = await renderApp(services);
  await openTab(user, "Learn");
  await pressButton(user, name);
  return user;
}

async function renderLoadingVideo(services) {
  const user = await renderGuide(/^NSC/, services);
  await pressButton(user, /^Play the video/);
  return user;
}

async function emitPlayerEvent(eventName) {
  await fireEventAsync(screen.getByTestId("video-player"), eventName);
}

it("mounts no player before play is pressed", async () => {
  await renderGuide(/^ELSS/);

  expect(screen.getByText("By Asset Yogi on YouTube")).toBeOnTheScreen();
  expect(screen.queryByTestId("video-player")).toBeNull();
});

it("loads the calculator's video when play is pressed", async () => {
  await renderLoadingVideo();

  expect(screen.getByTestId("video-player").props.source.videoId).toBe("mYODDeCtNpc");
  expect(screen.getByText("Loading from YouTube…")).toBeOnTheScreen();
});

it("keeps a ready video past the load timeout", async () => {
  await renderLoadingVideo();

  await emitPlayerEvent("ready");
  await advanceTimers(15_000);

  expect(screen.getByTestId("video-player")).toBeOnTheScreen();
  expect(screen.queryByText("Loading from YouTube…")).toBeNull();
});

it("labels a search as a search", async () => {
  const user = await renderGuide(/^Gratuity/);

  await pressButton(user, /^Search for a video/);

  expect(screen.getByText("YouTube search for “gratuity calculation India”")).toBeOnTheScreen();
  expect(screen.getByTestId("video-player")).toHaveProp("source", {
    searchQuery: "gratuity calculation India",
  });
});

it("replaces the player with a notice after 15 seconds of loading", async () => {
  await renderLoadingVideo();

  await advanceTimers(15_000);

  expect(screen.getByText("This is taking too long")).toBeOnTheScreen();
  expect(screen.queryByTestId("video-player")).toBeNull();
});

it("replaces the player with a notice when an error follows ready", async () => {
  await renderLoadingVideo();

  await emitPlayerEvent("ready");
  await emitPlayerEvent("error");

  expect(screen.getByText("Couldn’t load the video")).toBeOnTheScreen();
  expect(screen.queryByTestId("video-player")).toBeNull();
});

it("mounts a new player on retry", async () => {
  const user = await renderLoadingVideo();
  await emitPlayerEvent("error");

  await pressButton(user, "Try again");

  expect(screen.getByTestId("video-player")).toBeOnTheScreen();
});

it("opens a YouTube search for a failed video", async () => {
  const user = await renderLoadingVideo();
  await emitPlayerEvent("error");

  await pressButton(user, "Find it on YouTube");

  expect(openURL).toHaveBeenLastCalledWith(
    "https://www.youtube.com/results?search_query=NSC%20FinCalC%20TV",
  );
});

it("shows a toast when no app opens the YouTube search", async () => {
  const user = await renderLoadingVideo();
  await emitPlayerEvent("error");
  openURL.mockRejectedValueOnce(new Error("No handler"));

  await pressButton(user, "Find it on YouTube");

  expect(screen.getByText("Couldn’t open YouTube on this phone.")).toBeOnTheScreen();
});

it("replaces the player with the offline notice when the connection ends", async () => {
  const services = createFakeServices();
  await renderLoadingVideo(services);

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByText("Videos need internet")).toBeOnTheScreen();
  expect(screen.queryByTestId("video-player")).toBeNull();
});

it("shows the poster when the connection returns", async () => {
  const services = createFakeServices();
  await renderLoadingVideo(services);
  await act(async () => services.connectivity.setOnline(false));

  await act(async () => services.connectivity.setOnline(true));

  expect(screen.getByRole("button", { name: /^Play the video/ })).toBeOnTheScreen();
});

it.each(["Close the player", "Open the calculator"])(
  "unmounts the player on %j",
  async (buttonName) => {
    const user = await renderLoadingVideo();
    await emitPlayerEvent("ready");

    await pressButton(user, buttonName);

    expect(screen.queryByTestId("video-player", { includeHiddenElements: true })).toBeNull();
  },
);

it("unmounts the player when the app enters the background", async () => {
  await renderLoadingVideo();
  await emitPlayerEvent("ready");

  await setAppState("background");

  expect(screen.queryByTestId("video-player")).toBeNull();
});
