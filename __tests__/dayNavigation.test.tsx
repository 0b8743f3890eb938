import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { APIA, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, resumeApp } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";

async function swipeDay(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX, velocityX: 0 }));
  act(() => fireGestureHandler(getByGestureTestId("daySwipe"), events));
  await advanceTime();
}

describe("changing the date", () => {
  test.each([
    ["Next day", "Mon, Oct 18, 2027"],
    ["Previous day", "Sat, Oct 16, 2027"],
  ])("%s shows %s", async (buttonName, expectedDate) => {
    await launchApp({ locations: [RIVER] });

    await pressButton(buttonName);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test("Today returns to the current date", async () => {
    await launchApp({ locations: [RIVER] });
    await pressButton("Next day");

    await pressButton("Today");

    expect(screen.getByText("Sun, Oct 17, 2027")).toBeOnTheScreen();
  });

  test.each([
    [-120, "Mon, Oct 18, 2027"],
    [120, "Sat, Oct 16, 2027"],
    [-30, "Sun, Oct 17, 2027"],
  ])("a swipe of %d dp shows %s", async (translationX, expectedDate) => {
    await launchApp({ locations: [RIVER] });

    await swipeDay(translationX);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test("a swipe plays haptic feedback", async () => {
    const services = await launchApp({ locations: [RIVER] });

    await swipeDay(-120);

    expect(services.haptics.playedEffects).toEqual(["selection"]);
  });

  test.each([
    ["2011-12-29T22:00:00Z", "Next day", "Sat, Dec 31, 2011"],
    ["2011-12-30T22:00:00Z", "Previous day", "Thu, Dec 29, 2011"],
  ])("at %s, %s steps over the date that the zone skipped", async (now, buttonName, expectedDate) => {
    await launchApp({ locations: [APIA], now });

    await pressButton(buttonName);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test("Next day is disabled on the last supported date", async () => {
    await launchApp({ locations: [RIVER], now: "2100-12-31T20:00:00Z" });

    expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();
  });
});

describe("the countdown", () => {
  test("counts to the start of the next period", async () => {
    await launchApp({ locations: [RIVER] });

    expect(screen.getByRole("timer")).toHaveTextContent("Minor starts in38 min");
  });

  test("advances while the app is open", async () => {
    await launchApp({ locations: [RIVER] });

    await advanceTime(60_000);

    expect(screen.getByRole("timer")).toHaveTextContent("Minor starts in37 min");
  });

  test("counts to the end of a period from its displayed start", async () => {
    await launchApp({ locations: [RIVER], now: "2027-10-17T09:40:00-07:00" });

    expect(screen.getByRole("timer")).toHaveTextContent("Minor ends in1 h");
  });

  test("counts to the next date's first period after the last one", async () => {
    await launchApp({ locations: [RIVER], now: "2027-10-17T23:00:00-07:00" });

    expect(screen.getByRole("timer")).toHaveTextContent(/^Major starts in3 h \d+ min$/);
  });

  test("is replaced by the recommended period on another date", async () => {
    await launchApp({ locations: [RIVER], now: "2027-10-16T09:00:00-07:00" });

    await pressButton("Next day");

    expect(screen.queryByRole("timer")).toBeNull();
    expect(screen.getByText("Minor · Moonrise")).toBeOnTheScreen();
  });
});

describe("today", () => {
  test("advances at the location's midnight", async () => {
    await launchApp({ locations: [RIVER], now: "2027-10-17T23:59:58-07:00" });

    await advanceTime(3000);

    expect(screen.getByText("Mon, Oct 18, 2027")).toBeOnTheScreen();
  });

  test("advances on resume", async () => {
    const services = await launchApp({ locations: [RIVER] });

    await resumeApp(services, "2027-10-18T05:30:00-07:00");

    expect(screen.getByText("Mon, Oct 18, 2027")).toBeOnTheScreen();
  });

  test.each([
    ["keeps the selected date after 10 minutes", "2027-10-17T09:12:00-07:00", "Tue, Oct 19, 2027"],
    ["replaces the selected date after a night", "2027-10-18T05:30:00-07:00", "Mon, Oct 18, 2027"],
  ])("a resume %s", async (_name, resumeTime, expectedDate) => {
    const services = await launchApp({ locations: [RIVER] });
    await pressButton("Next day");
    await pressButton("Next day");

    await resumeApp(services, resumeTime);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test("a brief absence keeps a date that was selected hours earlier", async () => {
    const services = await launchApp({ locations: [RIVER] });
    await pressButton("Next day");
    jest.setSystemTime(new Date("2027-10-17T14:00:00-07:00"));

    await resumeApp(services, "2027-10-17T14:01:00-07:00");

    expect(screen.getByText("Mon, Oct 18, 2027")).toBeOnTheScreen();
  });
});
