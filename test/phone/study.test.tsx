import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { getLesson } from "@/lib/catalog/course";
import { sumValues } from "@/lib/collections";
import { learnerData$ } from "@/lib/storage/learner-data";
import { buildCard, buildCardTable, buildLessonSeed } from "../support/builders";
import { advanceTime, pressButton, renderScreen } from "./render-screen";

function countStudySeconds() {
  return sumValues(Object.values(learnerData$.days.peek()).map(({ seconds }) => seconds));
}

describe("study time", () => {
  afterEach(() => (AppState.currentState = "active"));

  test("a card counts for at most a minute", async () => {
    await renderScreen("/lesson/c01", buildLessonSeed("c01", 1));
    await advanceTime(200_000);
    expect(countStudySeconds()).toBe(60);
  });

  test("time stops, and is kept, when another screen covers the lesson", async () => {
    await renderScreen("/lesson/c01");
    await advanceTime(7000);
    act(() => router.push("/tutor"));
    await advanceTime(30_000);
    expect(countStudySeconds()).toBe(7);
  });

  test("time in the background does not count", async () => {
    AppState.currentState = "background";
    await renderScreen("/lesson/c01");
    await advanceTime(30_000);
    expect(countStudySeconds()).toBe(0);
  });

  test("setting the clock back does not change the time counted", async () => {
    await renderScreen("/lesson/c01");
    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceTime(8000);
    expect(countStudySeconds()).toBe(8);
  });

  test("a changed goal does not apply to today", async () => {
    await renderScreen("/");
    await pressButton("Settings");
    await pressButton(/Daily goal/);
    fireEvent.press(screen.getByRole("radio", { name: "30 min" }));
    await pressButton("Back");
    expect(screen.getByLabelText("Today: 0 of 10 minutes")).toBeOnTheScreen();
  });
});

describe("conversation", () => {
  const { phrases } = getLesson("c01")!;

  test("reaching the last card adds the phrases to review", async () => {
    await renderScreen("/lesson/c01", buildLessonSeed("c01", phrases.length - 1));
    await pressButton("Next");
    expect(Object.keys(learnerData$.cards.peek())).toEqual(phrases.map(({ id }) => `phrase:${id}`));
  });

  test("Play all speaks every remaining phrase in order", async () => {
    const { services } = await renderScreen(
      "/lesson/c01",
      buildLessonSeed("c01", phrases.length - 2),
    );
    await pressButton("Play all");
    for (let step = 0; step < 4; step++) await advanceTime(1000);
    const spokenTexts = jest
      .mocked(services.player.playUtterance)
      .mock.calls.map(([{ text }]) => text);
    expect(spokenTexts).toEqual(phrases.slice(-3).map(({ fr }) => fr));
  });
});

describe("review", () => {
  async function renderReview(...sourceIds: string[]) {
    await renderScreen("/review", {
      cards: buildCardTable(...sourceIds.map((sourceId) => buildCard({ sourceId }))),
    });
  }

  async function gradeCurrentCard(name: RegExp) {
    await advanceTime(500);
    await pressButton("Show answer");
    await advanceTime(500);
    await pressButton(name);
  }

  function countGrades() {
    return sumValues(Object.values(learnerData$.cards.peek()).map(({ reps }) => reps));
  }

  test("a double tap on Show answer gives no grade", async () => {
    await renderReview("408");
    await pressButton("Show answer");
    await pressButton(/Good/);
    expect(countGrades()).toBe(0);
  });

  test("a double tap on Good gives one grade and leaves the next card face down", async () => {
    await renderReview("408", "285");
    await gradeCurrentCard(/Good/);
    await pressButton("Show answer");
    expect(countGrades()).toBe(1);
    expect(screen.queryByTestId("card-back")).toBeNull();
  });

  test("a card graded Again is shown once more, ungraded", async () => {
    await renderReview("408");
    await gradeCurrentCard(/Again/);
    await gradeCurrentCard(/Next/);
    expect(countGrades()).toBe(1);
  });

  test("undo restores the schedule", async () => {
    await renderReview("408");
    await gradeCurrentCard(/Easy/);
    await pressButton("Undo");
    expect(learnerData$.cards.peek()).toEqual(buildCardTable(buildCard()));
  });

  test("a card whose source is gone is kept and skipped", async () => {
    await renderReview("99999999", "408");
    expect(screen.getByTestId("card-front")).toHaveTextContent("une école");
    expect(Object.keys(learnerData$.cards.peek())).toHaveLength(2);
  });
});
